import { type RecordMutation, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { deleteVisit, saveVisit } from "@/lib/operations/visits/visits";
import type { Visit, VisitFormValues } from "@/types/visit";

/** Adds a visit, or corrects the one with `visitId`. */
export function useSaveVisit(spotId: string, visitId?: string): RecordMutation<VisitFormValues> {
  return useRecordMutation((services, values) => saveVisit(services, spotId, values, visitId));
}

export function useDeleteVisit(): RecordMutation<Pick<Visit, "id" | "spotId">> {
  return useRecordMutation(deleteVisit);
}
