import type { ReactElement } from "react";

import { COMMON_TEXT } from "@/constants/text/common";
import { getErrorText } from "@/constants/text/errors";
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
    </EmptyState>
  );
}
