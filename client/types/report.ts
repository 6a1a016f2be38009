import { z } from "zod";

import { calendarDaySchema } from "./calendarDay";
import { MAX_LABEL_LENGTH, noteSchema } from "./spot";

export const reportSchema = z.object({
  id: z.uuid(),
  createdAt: z.date(),
  spotIds: z.array(z.uuid()),
  /** Every photo whose picture or data appears in the PDF, which is every photo of its spots. */
  photoIds: z.array(z.uuid()),
  zonePhotoIds: z.array(z.uuid()),
  includeMeasurements: z.boolean(),
  includeTrends: z.boolean(),
  filePath: z.string(),
  isSummaryOnly: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;

export type PaperSize = "a4" | "letter";

/** What a report says about its subject. Empty text and null are left out. */
export const reportPersonSchema = z.object({
  personName: z.string().trim().max(MAX_LABEL_LENGTH),
  birthDay: calendarDaySchema.nullable(),
  history: noteSchema,
});
export type ReportPerson = z.infer<typeof reportPersonSchema>;
