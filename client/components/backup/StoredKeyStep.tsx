import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { RESTORE_TEXT } from "@/constants/text/backup";
import type { RestoreFlow } from "@/hooks/backup/useRestoreFlow";
import type { PickedBackup } from "@/types/backup";

interface StoredKeyStepProps {
  flow: RestoreFlow;
  backup: PickedBackup;
  storedKey: string;
}

export function StoredKeyStep({ flow, backup, storedKey }: StoredKeyStepProps): ReactElement {
  const footer = (
    <>
      <Button label={RESTORE_TEXT.restore} onPress={() => flow.startRestore(backup, storedKey)} />
      <Button
        label={RESTORE_TEXT.chooseAnother}
        variant="text"
        isBusy={flow.isPicking}
        onPress={flow.pickFile}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <EmptyState
        illustration="restore"
        title={RESTORE_TEXT.storedKeyTitle}
        message={RESTORE_TEXT.storedKeyMessage}
      />
    </ScreenLayout>
  );
}
