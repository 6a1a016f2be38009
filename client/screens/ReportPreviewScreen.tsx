import type { ReactElement } from "react";

import { ReportBuildError } from "@/components/reports/ReportBuildError";
import { ReportDraftView } from "@/components/reports/ReportDraftView";
import { ReportProgress } from "@/components/reports/ReportProgress";
import { useReportDraft } from "@/hooks/reports/queries";
import type { RootScreenProps } from "@/types/navigation";

export function ReportPreviewScreen({ route }: RootScreenProps<"ReportPreview">): ReactElement {
  const { query, progress } = useReportDraft(route.params);

  if (query.isSuccess) return <ReportDraftView draft={query.data} />;
  if (query.isError) {
    return <ReportBuildError error={query.error} onRetry={() => void query.refetch()} />;
  }
  return <ReportProgress progress={progress} />;
}
