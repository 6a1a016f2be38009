import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { COMMON_TEXT } from "@/constants/text/common";
import { getErrorText } from "@/constants/text/errors";
import { RECOVERY_TEXT } from "@/constants/text/recovery";
import { useRecovery } from "@/hooks/recovery/useRecovery";

interface RecoveryOptionsProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app while its database is unreadable or has lost its rows. */
export function RecoveryOptions({ error, onRetry }: RecoveryOptionsProps): ReactElement {
  const { startRecovery, isRunning, error: recoveryError } = useRecovery();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScreenLayout hasHeader={false}>
      <EmptyState illustration="error" {...getErrorText(error)}>
        <ErrorNotice error={recoveryError} />
        <Button
          label={COMMON_TEXT.retry}
          icon="refresh-cw"
          isDisabled={isRunning}
          onPress={onRetry}
        />
        <Button
          label={RECOVERY_TEXT.restore}
          variant="outline"
          isBusy={isRunning}
          onPress={() => startRecovery("restore")}
        />
        <Button
          label={RECOVERY_TEXT.startOver}
          variant="text"
          isDisabled={isRunning}
          onPress={() => startRecovery("startOver")}
        />
      </EmptyState>
    </ScreenLayout>
  );
}
