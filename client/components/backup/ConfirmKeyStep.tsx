import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Checkbox } from "@/components/ui/Checkbox";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { RECOVERY_KEY_TEXT } from "@/constants/text/backup";
import { useUpdateSettings } from "@/hooks/settings/queries";

import { RecoveryKeyDetails } from "./RecoveryKeyDetails";

export function ConfirmKeyStep({ recoveryKey }: { recoveryKey: string }): ReactElement {
  const settingsUpdate = useUpdateSettings();
  const [isSaved, setIsSaved] = useState(false);

  const footer = (
    <>
      <ErrorNotice error={settingsUpdate.error} />
      <Checkbox label={RECOVERY_KEY_TEXT.confirmation} isChecked={isSaved} onChange={setIsSaved} />
      <Button
        label={RECOVERY_KEY_TEXT.continue}
        isDisabled={!isSaved}
        isBusy={settingsUpdate.isPending}
        onPress={() => settingsUpdate.mutate({ isRecoveryKeyConfirmed: true })}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <RecoveryKeyDetails title={RECOVERY_KEY_TEXT.firstTitle} recoveryKey={recoveryKey} />
    </ScreenLayout>
  );
}
