import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { type RecordMutation, RECORDS_KEY } from "@/hooks/app/useRecordMutation";
import { deletePhoto } from "@/lib/operations/photos/deletePhoto";
import type { ConfirmRevision } from "@/lib/operations/photos/reviseSpot";
import { type NewPhoto, savePhoto } from "@/lib/operations/photos/savePhoto";
import { setBaseline } from "@/lib/operations/photos/setBaseline";
import { type PhotoChanges, updatePhoto } from "@/lib/operations/photos/updatePhoto";
import { comparePhotoPair } from "@/lib/operations/review/analyzePhoto";
import type { Comparison } from "@/types/analysis";
import type { AnalyzedPhoto } from "@/types/photo";

import { useRevisionMutation } from "./useRevisionMutation";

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
export function useSavePhoto(confirmRevision: ConfirmRevision): RecordMutation<NewPhoto, string> {
  return useRevisionMutation(savePhoto, confirmRevision);
}

export function useUpdatePhoto(
  photoId: string,
  confirmRevision: ConfirmRevision,
): RecordMutation<PhotoChanges> {
  return useRevisionMutation(
    (services, changes, control) => updatePhoto(services, photoId, changes, control),
    confirmRevision,
  );
}

export function useSetBaseline(confirmRevision: ConfirmRevision): RecordMutation<string> {
  return useRevisionMutation(setBaseline, confirmRevision);
}

export function useDeletePhoto(confirmRevision: ConfirmRevision): RecordMutation<string> {
  return useRevisionMutation(deletePhoto, confirmRevision);
}
