import { useForm, useController } from "react-hook-form";

import { KEY_ERROR_TEXT } from "@/constants/text/backup";
import { isMatchingKey } from "@/lib/backup/header";
import { getRecoveryKeyErrorCode } from "@/lib/backup/recoveryKey";

export interface RecoveryKeyForm {
  text: string;
  error: string | undefined;
  changeText: (text: string) => void;
  submitForm: () => void;
}

interface RecoveryKeyFormOptions {
  /** The header of the picked file. */
  header: Uint8Array;
  initialText: string;
  onSubmit: (recoveryKey: string) => void;
}

/** Checks the key against `header`, so that a wrong one can be corrected with the file still open. */
export function useRecoveryKeyForm({
  header,
  initialText,
  onSubmit,
}: RecoveryKeyFormOptions): RecoveryKeyForm {
  const { control, handleSubmit } = useForm({ defaultValues: { recoveryKey: initialText } });
  const { field, fieldState } = useController({
    control,
    name: "recoveryKey",
    rules: { validate: (text) => findKeyError(header, text) },
  });

  return {
    text: field.value,
    error: fieldState.error?.message,
    changeText: field.onChange,
    submitForm: () => void handleSubmit(({ recoveryKey }) => onSubmit(recoveryKey))(),
  };
}

function findKeyError(header: Uint8Array, text: string): string | undefined {
  const errorCode = getRecoveryKeyErrorCode(text);
  if (errorCode !== null) return KEY_ERROR_TEXT[errorCode];
  return isMatchingKey(header, text) ? undefined : KEY_ERROR_TEXT.wrongKey;
}
