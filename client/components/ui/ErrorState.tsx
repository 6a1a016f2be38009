import type { ReactElement } from "react";

import { COMMON_TEXT } from "@/constants/text/common";
import { getErrorText } from "@/constants/text/errors";
import { RECOVERY_TEXT } from "@/constants/text/recovery";
import { isRecoverableError, useRecoveryStore } from "@/hooks/recovery/useRecovery";
import { hasErrorCode } from "@/types/errors";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const canRetry = !hasErrorCode(error, "recordMissing");

  return (
    <EmptyState illustration="error" {...getErrorText(error)}>
      {canRetry && (
        <Button label={COMMON_TEXT.retry} icon="refresh-cw" isBusy={isRetrying} onPress={onRetry} />
      )}
      {isRecoverableError(error) && (
        <Button
          label={RECOVERY_TEXT.recover}
          variant="text"
          onPress={() => useRecoveryStore.setState({ requestedError: error })}
        />
      )}
    </EmptyState>
  );
}
