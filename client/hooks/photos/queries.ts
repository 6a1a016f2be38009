import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { type RecordMutation, RECORDS_KEY } from "@/hooks/app/useRecordMutation";
import { deletePhoto } from "@/lib/operations/photos/deletePhoto";
import { movePhoto, type PhotoMove } from "@/lib/operations/photos/movePhoto";
import type { ConfirmRevision } from "@/lib/operations/photos/reviseSpot";
import { type NewPhoto, savePhoto } from "@/lib/operations/photos/savePhoto";
import { setBaseline } from "@/lib/operations/photos/setBaseline";
import { encodeShot } from "@/lib/operations/photos/shots";
import { type PhotoChanges, updatePhoto } from "@/lib/operations/photos/updatePhoto";
import { comparePhotoPair } from "@/lib/operations/review/analyzePhoto";
import type { Comparison } from "@/types/analysis";
import type { AnalyzedPhoto } from "@/types/photo";
import type { LoadedImage } from "@/types/services";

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

/** Keeps `shot` with the photo. Resolves to the new photo's id. */
export function useSavePhoto(
  shot: LoadedImage,
  confirmRevision: ConfirmRevision,
): RecordMutation<NewPhoto, string> {
  return useRevisionMutation(async (services, newPhoto, control) => {
    const shotJpeg = await encodeShot(services.imageProcessor, shot);
    return savePhoto(services, { ...newPhoto, shotJpeg }, control);
  }, confirmRevision);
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

export function useMovePhoto(confirmRevision: ConfirmRevision): RecordMutation<PhotoMove> {
  return useRevisionMutation(movePhoto, confirmRevision);
}

/** The bytes of all stored files. */
export function useStorageUsage(): UseQueryResult<number> {
  const { fileStore } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, "storageUsage"],
    queryFn: () => fileStore.getTotalByteCount(),
  });
}
