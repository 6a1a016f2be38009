import { z } from "zod";

import { calendarDaySchema } from "./calendarDay";
import { noteSchema } from "./spot";

/** A clinician's visit, as the user recorded it. */
export const visitSchema = z.object({
  id: z.uuid(),
  spotId: z.uuid(),
  /** Orders the visit among the spot's photos and symptoms. It is never displayed. */
  visitedAt: z.date(),
  visitedOn: calendarDaySchema,
  outcome: z.enum(["examined", "removed"]),
  note: noteSchema,
});
export type Visit = z.infer<typeof visitSchema>;

export type VisitOutcome = Visit["outcome"];

/** The fields that the user edits. */
export const visitFormSchema = visitSchema.pick({ visitedOn: true, outcome: true, note: true });
export type VisitFormValues = z.infer<typeof visitFormSchema>;
