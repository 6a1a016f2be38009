import { runTransaction, type Transaction } from "@/lib/database/connection";
import { deleteSpotLocationRows, upsertSpotLocation } from "@/lib/database/spotLocations";
import { selectSpot } from "@/lib/database/spots";
import { selectZoneAlignments } from "@/lib/database/zoneAlignments";
import { selectMark, selectZonePhoto, upsertMark } from "@/lib/database/zones";
import { insertSpot } from "@/lib/operations/spots/saveSpot";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { insertSymptoms } from "@/lib/operations/symptoms/symptoms";
import type { CoreServices } from "@/types/services";
import type { SpotFormValues } from "@/types/spot";
import type { SpotOrigin, ZonePoint } from "@/types/zone";

import { propagatePoint } from "./propagatePoint";

/** Creates a spot at a point of a zone photo. One from a listed mark starts with the symptom "new". */
export function trackSpot(
  { database, clock }: CoreServices,
  values: SpotFormValues,
  origin: SpotOrigin,
): Promise<string> {
  return enqueueWrite(() =>
    runTransaction(database, async (transaction) => {
      const now = clock.getNow();
      const spotId = await insertSpot(transaction, values, now);
      await storeLocation(transaction, spotId, origin);
      if (origin.markId !== undefined) {
        const mark = await selectMark(transaction, origin.markId);
        await upsertMark(transaction, { ...mark, answer: "tracked" });
        await insertSymptoms(transaction, ["new"], { spotId, photoId: null, loggedAt: now });
      }
      return spotId;
    }),
  );
}

/** Sets or moves the spot's location. Null removes it from every photo. */
export function setSpotLocation(
  { database }: CoreServices,
  spotId: string,
  point: ZonePoint | null,
): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, async (transaction) => {
      await selectSpot(transaction, spotId);
      if (point === null) await deleteSpotLocationRows(transaction, spotId);
      else await storeLocation(transaction, spotId, point);
    }),
  );
}

/** A spot is in one zone. It keeps its markers on that zone's photos that `point` does not carry to. */
async function storeLocation(
  transaction: Transaction,
  spotId: string,
  point: ZonePoint,
): Promise<void> {
  const { zoneId } = await selectZonePhoto(transaction, point.zonePhotoId);
  await deleteSpotLocationRows(transaction, spotId, zoneId);
  const alignments = await selectZoneAlignments(transaction, zoneId);
  for (const carriedPoint of propagatePoint(alignments, point)) {
    await upsertSpotLocation(transaction, { ...carriedPoint, spotId });
  }
}
