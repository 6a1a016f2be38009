import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { type RecordMutation, RECORDS_KEY, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { buildReport, type ReportDraft } from "@/lib/operations/reports/buildReport";
import {
  deleteReport,
  listReports,
  shareReport,
  type StoredReport,
  storeReport,
} from "@/lib/operations/reports/reports";
import { getPaperSize } from "@/lib/rules/reports/paperSize";
import type { ReportOptions } from "@/types/navigation/reports";
import type { Progress } from "@/types/progress";
import type { Report } from "@/types/report";

const REPORTS_KEY = [RECORDS_KEY, "reports"];

/** Newest first. */
export function useReportList(): UseQueryResult<StoredReport[]> {
  const services = useServices();
  return useQuery({ queryKey: REPORTS_KEY, queryFn: () => listReports(services) });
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

export function useShareReport(): UseMutationResult<void, Error, Report> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (report: Report) => shareReport(services, report),
    // The failure may be a missing PDF, which the list shows.
    onError: () => queryClient.invalidateQueries({ queryKey: REPORTS_KEY }),
  });
}

export function useDeleteReport(): RecordMutation<Report> {
  return useRecordMutation(deleteReport);
}
