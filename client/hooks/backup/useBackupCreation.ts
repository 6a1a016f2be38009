import { noop } from "es-toolkit";

import { useCancellation } from "@/hooks/ui/useCancellation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import type { BackupFile } from "@/types/backup";
import { hasErrorCode } from "@/types/errors";
import type { Progress } from "@/types/progress";

import { useCreateBackup } from "./queries";

export interface BackupCreation {
  file: BackupFile | null;
  isRunning: boolean;
  progress: Progress | null;
  /** Null after a cancel. */
  error: Error | null;
  startBackup: () => void;
  cancelBackup: () => void;
}

export function useBackupCreation(recoveryKey: string): BackupCreation {
  const creation = useCreateBackup();
  const { createSignal, cancelRun } = useCancellation();
  // The mutation's `error` reports a rejection.
  const startBackup = useExclusiveAction(() =>
    creation.mutateAsync({ recoveryKey, signal: createSignal() }).catch(noop),
  );

  return {
    file: creation.data ?? null,
    isRunning: creation.isPending,
    progress: creation.progress,
    error: hasErrorCode(creation.error, "cancelled") ? null : creation.error,
    startBackup,
    cancelBackup: cancelRun,
  };
}
