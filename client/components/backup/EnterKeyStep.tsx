import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { TextField } from "@/components/ui/TextField";
import { RESTORE_TEXT } from "@/constants/text/backup";
import { useRecoveryKeyForm } from "@/hooks/backup/useRecoveryKeyForm";
import type { RestoreFlow } from "@/hooks/backup/useRestoreFlow";
import type { PickedBackup } from "@/types/backup";

import { StepHeading } from "./StepHeading";

interface EnterKeyStepProps {
  flow: RestoreFlow;
  backup: PickedBackup;
}

export function EnterKeyStep({ flow, backup }: EnterKeyStepProps): ReactElement {
  const form = useRecoveryKeyForm({
    header: backup.header,
    initialText: flow.lastRecoveryKey,
    onSubmit: (recoveryKey) => flow.startPreview(backup, recoveryKey),
  });

  return (
    <ScreenLayout footer={<Button label={RESTORE_TEXT.continue} onPress={form.submitForm} />}>
      <StepHeading
        illustration="key"
        title={RESTORE_TEXT.keyTitle}
        message={RESTORE_TEXT.keyMessage}
      />
      <TextField
        label={RESTORE_TEXT.keyLabel}
        placeholder={RESTORE_TEXT.keyPlaceholder}
        hint={RESTORE_TEXT.keyHint}
        error={form.error}
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={form.submitForm}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
      <Button
        label={RESTORE_TEXT.chooseAnother}
        variant="text"
        isCompact
        isBusy={flow.isPicking}
        onPress={flow.pickFile}
      />
    </ScreenLayout>
  );
}
