import { z } from "zod";

export const SYMPTOM_KINDS = [
  "new",
  "changing",
  "bleeding",
  "painful",
  "itchy",
  "worrying",
] as const;
export type SymptomKind = (typeof SYMPTOM_KINDS)[number];

export const symptomSchema = z.object({
  id: z.uuid(),
  spotId: z.uuid(),
  /** Null when logged without a photo, or after that photo was deleted. */
  photoId: z.uuid().nullable(),
  kind: z.enum(SYMPTOM_KINDS),
  loggedAt: z.date(),
  /** Null while the symptom is current. */
  clearedAt: z.date().nullable(),
});
export type Symptom = z.infer<typeof symptomSchema>;
