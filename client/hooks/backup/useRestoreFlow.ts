import { useState } from "react";

import { RESTORE_TEXT } from "@/constants/text/backup";
import { useCancellation } from "@/hooks/ui/useCancellation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import type { PickedBackup, RestoreSummary } from "@/types/backup";
import { hasErrorCode } from "@/types/errors";
import type { Progress } from "@/types/progress";

import { useRestoreBackup } from "./queries";
import { type BackupSelection, useBackupPicker } from "./useBackupPicker";

export interface RestoreFlow {
  selection: BackupSelection | null;
  summary: RestoreSummary | null;
  isPicking: boolean;
  isRestoring: boolean;
  isComparing: boolean;
  progress: Progress | null;
  /** Null after a cancel. */
  error: unknown;
  /** The key of the last attempt, so that a retry needs no retyping. */
  lastRecoveryKey: string;
  pickFile: () => void;
  startRestore: (backup: PickedBackup, recoveryKey: string) => void;
  cancelRestore: () => void;
}

export function useRestoreFlow(): RestoreFlow {
  const picker = useBackupPicker();
  const restore = useRestoreBackup();
  const { createSignal, cancelRun } = useCancellation();
  const { showToast } = useToast();
  const { playSuccess } = useHaptics();
  const [comparisonProgress, setComparisonProgress] = useState<Progress | null>(null);
  const [lastRecoveryKey, setLastRecoveryKey] = useState("");

  const startRestore = useExclusiveAction(async (backup: PickedBackup, recoveryKey: string) => {
    setLastRecoveryKey(recoveryKey);
    setComparisonProgress(null);
    try {
      await restore.mutateAsync({
        backup,
        recoveryKey,
        signal: createSignal(),
        onComparisonProgress: setComparisonProgress,
      });
      playSuccess();
    } catch (error) {
      if (hasErrorCode(error, "cancelled")) showToast(RESTORE_TEXT.cancelled);
      // A reader cannot rewind, so another attempt starts from the picker.
      picker.clearSelection();
    }
  });

  function pickFile(): void {
    restore.reset();
    picker.pickFile();
  }

  return {
    selection: picker.selection,
    summary: restore.data ?? null,
    isPicking: picker.isPicking,
    isRestoring: restore.isPending,
    isComparing: comparisonProgress !== null,
    progress: comparisonProgress ?? restore.progress,
    error: picker.error ?? (hasErrorCode(restore.error, "cancelled") ? null : restore.error),
    lastRecoveryKey,
    pickFile,
    startRestore,
    cancelRestore: cancelRun,
  };
}
