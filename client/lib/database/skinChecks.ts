import { z } from "zod";

import {
  ITEM_KINDS,
  type ItemReference,
  type SkinCheck,
  skinCheckSchema,
  type StoredStep,
  storedStepSchema,
} from "@/types/skinCheck";

import type { ReadHandle, Transaction } from "./connection";
import { selectRecord, selectRecords, timestampColumn, upsertRecord } from "./rows";

export const skinCheckRowSchema = skinCheckSchema.extend({ startedAt: timestampColumn });

export const skinCheckStepRowSchema = storedStepSchema.extend({
  previousSelfCheckedAt: timestampColumn.nullable(),
});

export const priorPhotoRowSchema = z.object({ photoId: z.uuid() });

const itemReferenceSchema = z.object({ kind: z.enum(ITEM_KINDS), id: z.string() });

const selfCheckRowSchema = z
  .object({ selfCheckedAt: timestampColumn.nullable() })
  .transform(({ selfCheckedAt }) => selfCheckedAt);

const ITEM_TABLES = { spot: "spots", zone: "zones" } as const;

export async function findSkinCheck(reader: ReadHandle): Promise<SkinCheck | null> {
  const checks = await selectRecords(reader, skinCheckRowSchema, "SELECT * FROM skinChecks");
  return checks.at(0) ?? null;
}

export function selectSteps(reader: ReadHandle): Promise<StoredStep[]> {
  return selectRecords(reader, skinCheckStepRowSchema, "SELECT * FROM skinCheckSteps");
}

/** The owner of each photo that was added after the check began and is dated `since` or later. */
export function selectNewPhotoOwners(reader: ReadHandle, since: Date): Promise<ItemReference[]> {
  const condition = "takenAt >= ?1 AND source.id NOT IN (SELECT photoId FROM skinCheckPriorPhotos)";
  return selectRecords(
    reader,
    itemReferenceSchema,
    `SELECT 'spot' AS kind, spotId AS id FROM photos AS source WHERE ${condition}
     UNION ALL
     SELECT 'zone', zoneId FROM zonePhotos AS source WHERE ${condition}`,
    [since.getTime()],
  );
}

export function upsertSkinCheck(transaction: Transaction, check: SkinCheck): Promise<void> {
  return upsertRecord(transaction, "skinChecks", skinCheckSchema, check);
}

export function upsertStep(transaction: Transaction, step: StoredStep): Promise<void> {
  return upsertRecord(transaction, "skinCheckSteps", storedStepSchema, step);
}

export function insertPriorPhotos(transaction: Transaction): Promise<void> {
  return transaction.runStatement(
    "INSERT INTO skinCheckPriorPhotos SELECT id FROM photos UNION SELECT id FROM zonePhotos",
    [],
  );
}

export function deleteSkinCheckRows(transaction: Transaction): Promise<void> {
  return transaction.executeScript(
    "DELETE FROM skinChecks; DELETE FROM skinCheckSteps; DELETE FROM skinCheckPriorPhotos;",
  );
}

export function selectSelfCheckedAt(
  reader: ReadHandle,
  { kind, id }: ItemReference,
): Promise<Date | null> {
  const sql = `SELECT selfCheckedAt FROM ${ITEM_TABLES[kind]} WHERE id = ?`;
  return selectRecord(reader, selfCheckRowSchema, sql, [id]);
}

export function updateSelfCheckedAt(
  transaction: Transaction,
  { kind, id }: ItemReference,
  selfCheckedAt: Date | null,
): Promise<void> {
  const sql = `UPDATE ${ITEM_TABLES[kind]} SET selfCheckedAt = ? WHERE id = ?`;
  return transaction.runStatement(sql, [selfCheckedAt?.getTime() ?? null, id]);
}
