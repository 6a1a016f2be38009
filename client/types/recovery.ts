import { z } from "zod";

/** A row that was invalid. Its valid columns are kept, and the others hold a fallback value. */
export const damagedRecordSchema = z.object({
  tableName: z.string(),
  recordId: z.string(),
  /** The spot that the row is or belongs to. */
  spotId: z.string().nullable(),
  columnNames: z.array(z.string()),
  /** An invalid column had no fallback, so the row was deleted. */
  isRemoved: z.boolean(),
});
export type DamagedRecord = z.infer<typeof damagedRecordSchema>;

export interface DamagedItem extends DamagedRecord {
  spotLabel: string | null;
}
