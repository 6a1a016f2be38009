import { useNavigation } from "@react-navigation/native";
import { sumBy } from "es-toolkit";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ListRow } from "@/components/ui/ListRow";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SectionCard } from "@/components/ui/SectionCard";
import { BACKUP_TEXT } from "@/constants/text/backup";
import { useBackupCreation } from "@/hooks/backup/useBackupCreation";
import type { SpotOverview } from "@/types/spotViews";

import { PhotoProgressDialog } from "./PhotoProgressDialog";
import { SaveBackupStep } from "./SaveBackupStep";
import { StepHeading } from "./StepHeading";

interface CreateBackupStepProps {
  recoveryKey: string;
  spots: SpotOverview[];
}

export function CreateBackupStep({ recoveryKey, spots }: CreateBackupStepProps): ReactElement {
  const navigation = useNavigation();
  const creation = useBackupCreation(recoveryKey);
  if (creation.file !== null) return <SaveBackupStep file={creation.file} />;

  const photoCount = sumBy(spots, (overview) => overview.photoCount);
  const footer = (
    <>
      <ErrorNotice error={creation.error} />
      <Button label={BACKUP_TEXT.create} onPress={creation.startBackup} />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <StepHeading illustration="backup" title={BACKUP_TEXT.title} message={BACKUP_TEXT.message} />
      <SectionCard title={BACKUP_TEXT.contentsTitle} isList>
        <ListRow icon="image" title={BACKUP_TEXT.formatContents(spots.length, photoCount)} />
        <ListRow icon="edit-3" title={BACKUP_TEXT.details} subtitle={BACKUP_TEXT.exclusions} />
        <ListRow
          icon="key"
          title={BACKUP_TEXT.lockedWithKey}
          subtitle={BACKUP_TEXT.showKey}
          onPress={() => navigation.navigate("RecoveryKey")}
        />
      </SectionCard>
      {creation.isRunning && (
        <PhotoProgressDialog
          title={BACKUP_TEXT.creatingTitle}
          progress={creation.progress}
          onCancel={creation.cancelBackup}
        />
      )}
    </ScreenLayout>
  );
}
