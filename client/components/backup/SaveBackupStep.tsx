import { compact } from "es-toolkit";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SectionCard } from "@/components/ui/SectionCard";
import { BACKUP_TEXT } from "@/constants/text/backup";
import { RECOVERY_TEXT } from "@/constants/text/recovery";
import { SHARE_TEXT } from "@/constants/text/share";
import { useBackupSharing } from "@/hooks/backup/useBackupSharing";
import type { BackupFile } from "@/types/backup";

import { StepHeading } from "./StepHeading";

export function SaveBackupStep({ file }: { file: BackupFile }): ReactElement {
  const { wasShared, isConfirming, error, shareFile, saveToDirectory, confirmSaved } =
    useBackupSharing(file);

  const omissions = [
    ...file.omittedPhotos.map(BACKUP_TEXT.formatOmittedPhoto),
    ...file.damagedItems
      .filter(({ tableName }) => tableName !== "reports")
      .map((item) => compact([item.spotLabel, RECOVERY_TEXT.formatDamage(item)]).join(": ")),
  ];

  const footer = (
    <>
      <ErrorNotice error={error} />
      {wasShared ? (
        <>
          <Button label={BACKUP_TEXT.confirmSaved} isBusy={isConfirming} onPress={confirmSaved} />
          <Button label={BACKUP_TEXT.shareAgain} variant="text" onPress={shareFile} />
        </>
      ) : (
        <Button label={BACKUP_TEXT.share} icon="share" onPress={shareFile} />
      )}
      {saveToDirectory && (
        <Button
          label={SHARE_TEXT.saveToDirectory}
          icon="folder"
          variant="text"
          onPress={saveToDirectory}
        />
      )}
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <StepHeading
        illustration="backup"
        title={wasShared ? BACKUP_TEXT.askTitle : BACKUP_TEXT.readyTitle}
        message={wasShared ? BACKUP_TEXT.askMessage : BACKUP_TEXT.readyMessage}
      />
      <SectionCard title={BACKUP_TEXT.formatFileTitle(file.createdAt)} isList>
        <ListRow icon="image" title={BACKUP_TEXT.formatContents(file.spotCount, file.photoCount)} />
        <ListRow icon="lock" title={BACKUP_TEXT.formatFileSize(file.byteCount)} />
      </SectionCard>
      {omissions.length > 0 && (
        <Notice
          tone="warning"
          title={BACKUP_TEXT.omissionsTitle}
          message={BACKUP_TEXT.formatOmissions(omissions)}
        />
      )}
    </ScreenLayout>
  );
}
