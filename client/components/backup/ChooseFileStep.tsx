import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { SectionCard } from "@/components/ui/SectionCard";
import { RESTORE_TEXT } from "@/constants/text/backup";
import { getErrorText } from "@/constants/text/errors";
import type { RestoreFlow } from "@/hooks/backup/useRestoreFlow";

import { StepHeading } from "./StepHeading";

export function ChooseFileStep({ flow }: { flow: RestoreFlow }): ReactElement {
  const footer = (
    <Button
      label={RESTORE_TEXT.choose}
      icon="folder"
      isBusy={flow.isPicking}
      onPress={flow.pickFile}
    />
  );

  if (flow.error !== null) {
    return (
      <ScreenLayout footer={footer}>
        <EmptyState illustration="error" {...getErrorText(flow.error)} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout footer={footer}>
      <StepHeading
        illustration="restore"
        title={RESTORE_TEXT.title}
        message={RESTORE_TEXT.message}
      />
      <SectionCard title={RESTORE_TEXT.requirementsTitle} isList>
        <ListRow icon="file" title={RESTORE_TEXT.file} subtitle={RESTORE_TEXT.fileDetail} />
        <ListRow icon="key" title={RESTORE_TEXT.key} subtitle={RESTORE_TEXT.keyDetail} />
      </SectionCard>
    </ScreenLayout>
  );
}
