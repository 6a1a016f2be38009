import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { REPORT_PREVIEW_TEXT } from "@/constants/text/reports";
import type { Progress } from "@/types/progress";

export function ReportProgress({ progress }: { progress: Progress | null }): ReactElement {
  return (
    <ScreenLayout>
      <EmptyState
        illustration="reports"
        title={REPORT_PREVIEW_TEXT.building}
        message={REPORT_PREVIEW_TEXT.formatProgress(progress)}
      >
        <ProgressBar
          label={REPORT_PREVIEW_TEXT.building}
          fraction={progress === null ? 0 : progress.completedCount / progress.totalCount}
        />
      </EmptyState>
    </ScreenLayout>
  );
}
