import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import type { ReportDraft } from "@/lib/operations/reports/buildReport";

import { useShareReport, useStoreReport } from "./queries";

export interface ReportExport {
  exportReport: () => void;
  isPrinting: boolean;
  isStored: boolean;
  /** Of the last attempt; null when it succeeded. */
  error: unknown;
}

export function useReportExport(draft: ReportDraft): ReportExport {
  const navigation = useNavigation();
  const storeReport = useStoreReport();
  const shareReport = useShareReport();
  const [isStored, setIsStored] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function storeAndShare(): Promise<void> {
    setError(null);
    const report = await storeReport.mutateAsync(draft);
    setIsStored(true);
    // A user who left while the PDF was printing no longer expects the share sheet.
    if (navigation.isFocused()) await shareReport.mutateAsync(report);
  }

  const exportReport = useExclusiveAction(() => storeAndShare().catch(setError));
  return { exportReport, isPrinting: storeReport.isPending, isStored, error };
}
