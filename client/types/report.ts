import { z } from "zod";

export const reportSchema = z.object({
  id: z.uuid(),
  createdAt: z.date(),
  spotIds: z.array(z.uuid()),
  /** Every photo that appears in the PDF. */
  photoIds: z.array(z.uuid()),
  zonePhotoIds: z.array(z.uuid()),
  includeMeasurements: z.boolean(),
  includeTrends: z.boolean(),
  filePath: z.string(),
  isSummaryOnly: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;

export type PaperSize = "a4" | "letter";
