import { clearSymptom, logSymptoms } from "@/lib/operations/symptoms";
import type { SymptomKind } from "@/types/symptom";

import { useRecordMutation, type RecordMutation } from "./useRecordMutation";

export function useLogSymptoms(spotId: string): RecordMutation<SymptomKind[]> {
  return useRecordMutation((services, kinds) => logSymptoms(services, spotId, kinds));
}

export function useClearSymptom(spotId: string): RecordMutation<SymptomKind> {
  return useRecordMutation((services, kind) => clearSymptom(services, spotId, kind));
}
