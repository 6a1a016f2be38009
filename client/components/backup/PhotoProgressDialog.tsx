import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";

import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { BACKUP_TEXT } from "@/constants/text/backup";
import type { Progress } from "@/types/progress";

interface PhotoProgressDialogProps {
  title: string;
  progress: Progress | null;
  onCancel: () => void;
}

/** Keeps the screen on while mounted, because the system suspends the app when it turns off. */
export function PhotoProgressDialog({
  title,
  progress,
  onCancel,
}: PhotoProgressDialogProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const message =
    progress === null
      ? BACKUP_TEXT.keepOpen
      : BACKUP_TEXT.formatProgress(progress.completedCount, progress.totalCount);

  return (
    <ProgressDialog
      isVisible
      title={title}
      message={message}
      progress={progress}
      onCancel={onCancel}
    />
  );
}
