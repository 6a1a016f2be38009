import { useState } from "react";

import { RESTORE_TEXT } from "@/constants/text/backup";
import { useCancellation } from "@/hooks/ui/useCancellation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useToast } from "@/hooks/ui/useToast";
import { closeBackupReader } from "@/lib/operations/backup/pickBackup";
import type { PickedBackup, RestoreSummary } from "@/types/backup";
import { hasErrorCode } from "@/types/errors";
import type { Progress } from "@/types/progress";

import { usePreviewRestore, useRestoreBackup } from "./queries";
import { type BackupSelection, useBackupPicker } from "./useBackupPicker";

export interface RestoreFlow {
  selection: BackupSelection | null;
  /** What a restore of `selection` would do. */
  preview: RestoreSummary | null;
  summary: RestoreSummary | null;
  isPicking: boolean;
  /** Null while nothing runs. */
  phase: "checking" | "restoring" | "comparing" | null;
  progress: Progress | null;
  /** Null after a cancel. */
  error: unknown;
  /** The key of the last attempt, so that a retry needs no retyping. */
  lastRecoveryKey: string;
  pickFile: () => void;
  startPreview: (backup: PickedBackup, recoveryKey: string) => void;
  startRestore: (backup: PickedBackup) => void;
  cancelRestore: () => void;
}

export function useRestoreFlow(): RestoreFlow {
  const preview = usePreviewRestore();
  const restore = useRestoreBackup();
  const { createSignal, cancelRun } = useCancellation();
  const { showToast } = useToast();
  const { playSuccess } = useHaptics();
  const [comparisonProgress, setComparisonProgress] = useState<Progress | null>(null);
  const [lastRecoveryKey, setLastRecoveryKey] = useState("");

  function reportCancellation(error: unknown): void {
    if (hasErrorCode(error, "cancelled")) showToast(RESTORE_TEXT.cancelled);
  }

  const startPreview = useExclusiveAction((backup: PickedBackup, recoveryKey: string) => {
    setLastRecoveryKey(recoveryKey);
    return preview
      .mutateAsync({ backup, recoveryKey, signal: createSignal() })
      .catch(async (error: unknown) => {
        reportCancellation(error);
        await closeBackupReader(backup.reader);
      });
  });

  const picker = useBackupPicker(({ backup, storedKey }) => {
    preview.reset();
    restore.reset();
    if (storedKey !== null) startPreview(backup, storedKey);
  });

  const startRestore = useExclusiveAction((backup: PickedBackup) => {
    setComparisonProgress(null);
    const request = {
      backup,
      recoveryKey: lastRecoveryKey,
      signal: createSignal(),
      onComparisonProgress: setComparisonProgress,
    };
    return restore.mutateAsync(request).then(playSuccess, reportCancellation);
  });

  function getPhase(): RestoreFlow["phase"] {
    if (restore.isPending) return comparisonProgress === null ? "restoring" : "comparing";
    return preview.isPending ? "checking" : null;
  }

  const runError = restore.error ?? preview.error;
  return {
    // After a failure, another attempt starts from the picker.
    selection: runError === null ? picker.selection : null,
    preview: preview.data ?? null,
    summary: restore.data ?? null,
    isPicking: picker.isPicking,
    phase: getPhase(),
    progress: preview.progress ?? comparisonProgress ?? restore.progress,
    error: picker.error ?? (hasErrorCode(runError, "cancelled") ? null : runError),
    lastRecoveryKey,
    pickFile: picker.pickFile,
    startPreview,
    startRestore,
    cancelRestore: cancelRun,
  };
}
