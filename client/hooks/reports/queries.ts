import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { useState } from "react";

import { SHARE_TEXT } from "@/constants/text/share";
import { useServices } from "@/contexts/ServicesContext";
import { type RecordMutation, RECORDS_KEY, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { useSettings } from "@/hooks/settings/queries";
import { useToast } from "@/hooks/ui/useToast";
import { buildReport, type ReportDraft } from "@/lib/operations/reports/buildReport";
import { loadReportChoices, type ReportChoices } from "@/lib/operations/reports/reportChoices";
import {
  deleteReport,
  listReports,
  saveReport,
  shareReport,
  type StoredReport,
  storeReport,
} from "@/lib/operations/reports/reports";
import { getPaperSize } from "@/lib/rules/reports/paperSize";
import type { ReportOptions } from "@/types/navigation/reports";
import type { Progress } from "@/types/progress";
import type { Report, ReportPerson } from "@/types/report";

const REPORTS_KEY = [RECORDS_KEY, "reports"];

/** Newest first. */
export function useReportList(): UseQueryResult<StoredReport[]> {
  const services = useServices();
  return useQuery({ queryKey: REPORTS_KEY, queryFn: () => listReports(services) });
}

export function useReportChoices(): UseQueryResult<ReportChoices> {
  const services = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, "reportChoices"],
    queryFn: () => loadReportChoices(services),
    // The builder takes its initial selection from the first result, which must not be stale.
    gcTime: 0,
  });
}

/** The details that the builder remembers. */
export function useReportPerson(): ReportPerson {
  const { reportPersonName, reportBirthDay, reportHistory } = useSettings();
  return { personName: reportPersonName, birthDay: reportBirthDay, history: reportHistory };
}

/**
 * Builds the report once. Its key is outside `RECORDS_KEY`, so that the user exports exactly what
 * they previewed. Unmounting aborts the build and frees the embedded images.
 */
export function useReportDraft(options: ReportOptions): {
  query: UseQueryResult<ReportDraft>;
  progress: Progress | null;
} {
  const services = useServices();
  const [{ regionCode }] = useLocales();
  const [progress, setProgress] = useState<Progress | null>(null);
  const request = { ...options, paperSize: getPaperSize(regionCode) };
  const query = useQuery({
    queryKey: ["reportDraft", request],
    queryFn: ({ signal }) => buildReport(services, request, { signal, onProgress: setProgress }),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { query, progress };
}

export function useStoreReport(): RecordMutation<ReportDraft, Report> {
  return useRecordMutation(storeReport);
}

export type ExportTarget = "shareSheet" | "directory";

/** Confirms a copy in a directory with a toast. The share sheet does not report its outcome. */
export function useSendReport(): UseMutationResult<
  void,
  Error,
  { report: Report; target: ExportTarget }
> {
  const services = useServices();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  return useMutation({
    async mutationFn({ report, target }) {
      if (target === "shareSheet") await shareReport(services, report);
      else if (await saveReport(services, report)) showToast(SHARE_TEXT.savedToDirectory);
    },
    // The failure may be a missing PDF, which the list shows.
    onError: () => queryClient.invalidateQueries({ queryKey: REPORTS_KEY }),
  });
}

export function useDeleteReport(): RecordMutation<Report> {
  return useRecordMutation(deleteReport);
}
