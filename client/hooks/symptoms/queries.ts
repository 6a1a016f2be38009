import { type RecordMutation, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { clearSymptom, logSymptoms } from "@/lib/operations/symptoms/symptoms";
import type { SymptomKind } from "@/types/symptom";

export function useLogSymptoms(spotId: string): RecordMutation<SymptomKind[]> {
  return useRecordMutation((services, kinds) => logSymptoms(services, spotId, kinds));
}

export function useClearSymptom(spotId: string): RecordMutation<SymptomKind> {
  return useRecordMutation((services, kind) => clearSymptom(services, spotId, kind));
}
