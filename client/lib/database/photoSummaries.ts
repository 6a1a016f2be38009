import { z } from "zod";

import { calendarDaySchema } from "@/types/calendarDay";
import { AppError } from "@/types/errors";
import type { PhotoSummary } from "@/types/photo";

import { comparisonRowSchema, measurementRowSchema } from "./analyses";
import type { ReadHandle } from "./connection";
import { FROM_ANALYZED_PHOTOS, photoRowSchema } from "./photos";
import { booleanColumn, selectRecord } from "./rows";

const SUMMARY_SCHEMAS = {
  photo: photoRowSchema.pick({
    id: true,
    spotId: true,
    takenAt: true,
    takenOn: true,
    conflictingPhotoId: true,
    filePath: true,
    thumbnailPath: true,
  }),
  measurement: measurementRowSchema.pick({
    isTraced: true,
    contourConfidence: true,
    luminance: true,
    sharpness: true,
    areaRatio: true,
    irregularity: true,
  }),
  comparison: comparisonRowSchema.omit({ alignment: true, framingRatio: true }),
};

/** The arguments of `json_object` for the columns of `schema`, with 0 and 1 as JSON booleans. */
function formatJsonFields(schema: z.ZodObject): string {
  return Object.entries(schema.shape)
    .map(
      ([name, column]) =>
        `'${name}', ${column === booleanColumn ? `json(iif(${name}, 'true', 'false'))` : name}`,
    )
    .join();
}

/** True for a row whose numbers and dates have the right type. A row that is absent has none. */
function formatTypeCheck(schema: z.ZodObject): string {
  return Object.entries(schema.shape)
    .map(([name, column]) => {
      if (column === calendarDaySchema) return `date(${name}) IS ${name}`;
      if (column.safeParse("").success || !column.safeParse(1).success)
        return `typeof(${name}) != 'blob'`;
      return `typeof(${name}) IN ('integer', 'real'${column.safeParse(null).success ? ", 'null'" : ""})`;
    })
    .join(" AND ");
}

const { photo, measurement, comparison } = SUMMARY_SCHEMAS;

const SUMMARY_QUERY = `
  SELECT json_group_array(iif(
    ${formatTypeCheck(photo)} AND ${formatTypeCheck(measurement)}
      AND (comparisons.photoId IS NULL OR ${formatTypeCheck(comparison)}),
    json_object(
      ${formatJsonFields(photo)},
      'measurement', json_object(${formatJsonFields(measurement)}),
      'comparison', iif(comparisons.photoId IS NULL, NULL, json_object(${formatJsonFields(comparison)}))
    ),
    NULL
  ) ORDER BY photos.rowid) AS json ${FROM_ANALYZED_PHOTOS}`;

/**
 * The photos of all spots, in the order in which they were saved. SQLite checks the types and builds
 * the objects, which is several times quicker than zod without a JIT compiler.
 */
export async function selectPhotoSummaries(reader: ReadHandle): Promise<PhotoSummary[]> {
  const { json } = await selectRecord(reader, z.object({ json: z.string() }), SUMMARY_QUERY);
  const summaries: (PhotoSummary | null)[] = JSON.parse(json);
  return summaries.map((summary) => {
    if (summary === null)
      throw new AppError("recordDamaged", "a photo summary has a value of the wrong type");
    summary.takenAt = new Date(summary.takenAt);
    return summary;
  });
}
