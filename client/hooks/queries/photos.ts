import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { comparePhotoPair } from "@/lib/operations/analyzePhoto";
import { setBaseline } from "@/lib/operations/baseline";
import { deletePhoto } from "@/lib/operations/deletePhoto";
import { savePhoto, type NewPhoto } from "@/lib/operations/savePhoto";
import { updatePhoto, type PhotoChanges } from "@/lib/operations/updatePhoto";
import type { Comparison } from "@/types/analysis";
import type { AnalyzedPhoto } from "@/types/photo";

import { RECORDS_KEY, useRecordMutation, type RecordMutation } from "./useRecordMutation";

export function usePairComparison(
  earlier: AnalyzedPhoto,
  later: AnalyzedPhoto,
): UseQueryResult<Comparison> {
  const services = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, "comparisons", earlier.id, later.id],
    queryFn: () => comparePhotoPair(services, earlier, later),
  });
}

/** Resolves to the new photo's id. */
export function useSavePhoto(): RecordMutation<NewPhoto, string> {
  return useRecordMutation(savePhoto);
}

export function useUpdatePhoto(photoId: string): RecordMutation<PhotoChanges> {
  return useRecordMutation((services, changes) => updatePhoto(services, photoId, changes));
}

export function useSetBaseline(): RecordMutation<string> {
  return useRecordMutation(setBaseline);
}

export function useDeletePhoto(): RecordMutation<string> {
  return useRecordMutation(deletePhoto);
}
