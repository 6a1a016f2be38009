import { REPORT_LIST_TEXT } from "@/constants/text/reports";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useToast } from "@/hooks/ui/useToast";
import type { Report } from "@/types/report";

import { type ExportTarget, useDeleteReport, useSendReport } from "./queries";

export interface ReportActions {
  exportReport: (report: Report, target: ExportTarget) => void;
  requestDeletion: (report: Report) => void;
}

export function useReportActions(): ReportActions {
  const sendReport = useSendReport();
  const deleteReport = useDeleteReport();
  const requestConfirmation = useConfirmation();
  const { showToast, showError } = useToast();

  async function confirmAndDelete(report: Report): Promise<void> {
    const confirmation = { ...REPORT_LIST_TEXT.deleteConfirmation, isDestructive: true };
    if (!(await requestConfirmation(confirmation))) return;
    await deleteReport.mutateAsync(report);
    showToast(REPORT_LIST_TEXT.deleted);
  }

  const exportReport = useExclusiveAction((report: Report, target: ExportTarget) =>
    sendReport.mutateAsync({ report, target }).catch(showError),
  );
  const requestDeletion = useExclusiveAction((report: Report) =>
    confirmAndDelete(report).catch(showError),
  );
  return { exportReport, requestDeletion };
}
