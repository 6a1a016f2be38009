import { SYMPTOM_KINDS, type Symptom, type SymptomKind } from "@/types/symptom";

/** Returns each uncleared kind once, in the order of `SYMPTOM_KINDS`. */
export function getCurrentSymptomKinds(symptoms: Symptom[]): SymptomKind[] {
  return SYMPTOM_KINDS.filter((kind) =>
    symptoms.some((symptom) => symptom.kind === kind && symptom.clearedAt === null),
  );
}
