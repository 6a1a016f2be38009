import { z } from "zod";

import { alignmentSchema, comparisonSchema, measurementSchema } from "@/types/analysis";
import type { PhotoAnalysis } from "@/types/photo";

import type { ReadHandle, Transaction } from "./connection";
import { booleanColumn, createJsonColumn, selectRecords, upsertRecord } from "./rows";

export const measurementRowSchema = measurementSchema.extend({
  contour: createJsonColumn(measurementSchema.shape.contour),
  seedPoint: createJsonColumn(measurementSchema.shape.seedPoint).nullable(),
  meanLab: createJsonColumn(measurementSchema.shape.meanLab),
  isTraced: booleanColumn,
});

export const comparisonRowSchema = comparisonSchema.extend({
  alignment: createJsonColumn(alignmentSchema).nullable(),
  isScaleVerified: booleanColumn,
  hasLocalDarkening: booleanColumn,
  hasLocalLightening: booleanColumn,
  hasSpread: booleanColumn,
  hasShapeChange: booleanColumn,
});

const keyedMeasurementSchema = measurementSchema.extend({ photoId: z.uuid() });
const keyedComparisonSchema = comparisonSchema.extend({ photoId: z.uuid() });
const spotIdRowSchema = z.object({ spotId: z.uuid() }).transform(({ spotId }) => spotId);

export async function upsertAnalysis(
  transaction: Transaction,
  { id: photoId, measurement, comparison }: PhotoAnalysis & { id: string },
): Promise<void> {
  await upsertRecord(transaction, "measurements", keyedMeasurementSchema, {
    photoId,
    ...measurement,
  });
  if (comparison === null) {
    await transaction.runStatement("DELETE FROM comparisons WHERE photoId = ?", [photoId]);
  } else {
    await upsertRecord(transaction, "comparisons", keyedComparisonSchema, {
      photoId,
      ...comparison,
    });
  }
}

export function selectOutdatedSpotIds(
  reader: ReadHandle,
  algorithmVersion: number,
): Promise<string[]> {
  return selectRecords(
    reader,
    spotIdRowSchema,
    `SELECT DISTINCT spotId FROM photos
     WHERE id IN (SELECT photoId FROM measurements WHERE algorithmVersion < ?)`,
    [algorithmVersion],
  );
}
