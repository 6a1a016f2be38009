import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import type { ReportDraft } from "@/lib/operations/reports/buildReport";

import { type ExportTarget, useSendReport, useStoreReport } from "./queries";

export interface ReportExport {
  exportReport: (target: ExportTarget) => void;
  /** Null unless the PDF is being printed. */
  printingTarget: ExportTarget | null;
  isStored: boolean;
  /** Of the last attempt; null when it succeeded. */
  error: unknown;
}

export function useReportExport(draft: ReportDraft): ReportExport {
  const navigation = useNavigation();
  const storeReport = useStoreReport();
  const sendReport = useSendReport();
  const [isStored, setIsStored] = useState(false);
  const [lastTarget, setLastTarget] = useState<ExportTarget | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function storeAndSend(target: ExportTarget): Promise<void> {
    setLastTarget(target);
    setError(null);
    const report = await storeReport.mutateAsync(draft);
    setIsStored(true);
    // A user who left while the PDF was printing no longer expects a system screen.
    if (navigation.isFocused()) await sendReport.mutateAsync({ report, target });
  }

  const exportReport = useExclusiveAction((target: ExportTarget) =>
    storeAndSend(target).catch(setError),
  );
  const printingTarget = storeReport.isPending ? lastTarget : null;
  return { exportReport, printingTarget, isStored, error };
}
