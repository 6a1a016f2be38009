import { z } from "zod";

import type { Database } from "@/types/services";

import { selectRecords } from "./rows";

const earliestPhotoSchema = z.object({ spotId: z.string(), photoId: z.string().nullable() });

/** Maps each spot's id to the id of its first photo in the order of `selectSpotPhotos`. */
export async function selectEarliestPhotoIds(
  database: Database,
): Promise<Record<string, string | null>> {
  const records = await selectRecords(
    database,
    earliestPhotoSchema,
    `SELECT id AS spotId,
            (SELECT id FROM photos WHERE spotId = spots.id ORDER BY takenAt, rowid LIMIT 1) AS photoId
     FROM spots`,
  );
  return Object.fromEntries(records.map(({ spotId, photoId }) => [spotId, photoId]));
}
