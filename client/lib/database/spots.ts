import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import {
  bodyPinSchema,
  remeasuredWarningSchema,
  type Spot,
  SPOT_STATUSES,
  spotSchema,
} from "@/types/spot";

import type { ReadHandle, Transaction } from "./connection";
import {
  booleanColumn,
  countRowSchema,
  createJsonColumn,
  selectRecord,
  selectRecords,
  timestampColumn,
  upsertRecord,
} from "./rows";

export const spotRowSchema = spotSchema.extend({
  pin: createJsonColumn(bodyPinSchema).nullable(),
  selfCheckedAt: timestampColumn.nullable(),
  remeasuredWarning: createJsonColumn(remeasuredWarningSchema).nullable(),
  isBaselineChosen: booleanColumn,
  createdAt: timestampColumn,
  updatedAt: timestampColumn,
});

/** Oldest first. */
export function selectSpots(reader: ReadHandle): Promise<Spot[]> {
  return selectRecords(reader, spotRowSchema, "SELECT * FROM spots ORDER BY createdAt, rowid");
}

export function selectSpot(reader: ReadHandle, spotId: string): Promise<Spot> {
  return selectRecord(reader, spotRowSchema, "SELECT * FROM spots WHERE id = ?", [spotId]);
}

/** Counts the active spots that precede `spotId` in the order of `selectSpots`. */
export function countOlderActiveSpots(reader: ReadHandle, spotId: string): Promise<number> {
  const slotStatuses = SPOT_STATUSES.filter((status) => SPOT_STATUS_RULES[status].usesActiveSlot);
  return selectRecord(
    reader,
    countRowSchema,
    `SELECT COUNT(*) AS count FROM spots
     WHERE status IN (SELECT value FROM json_each(?))
       AND (createdAt, rowid) < (SELECT createdAt, rowid FROM spots WHERE id = ?)`,
    [JSON.stringify(slotStatuses), spotId],
  );
}

export function upsertSpot(transaction: Transaction, spot: Spot): Promise<void> {
  return upsertRecord(transaction, "spots", spotSchema, spot);
}

/** Cascades to the spot's photos, analyses and symptoms. */
export function deleteSpotRow(transaction: Transaction, spotId: string): Promise<void> {
  return transaction.runStatement("DELETE FROM spots WHERE id = ?", [spotId]);
}

/** 0 when there is no spot. */
export function selectMaxSpotNumber(reader: ReadHandle): Promise<number> {
  return selectRecord(
    reader,
    countRowSchema,
    "SELECT COALESCE(MAX(spotNumber), 0) AS count FROM spots",
  );
}
