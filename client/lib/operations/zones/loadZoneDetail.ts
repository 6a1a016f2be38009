import { takeWhile } from "es-toolkit";

import { runRead } from "@/lib/database/connection";
import { selectSettings } from "@/lib/database/settings";
import { selectZoneLocations } from "@/lib/database/spotLocations";
import { selectZoneAlignments } from "@/lib/database/zoneAlignments";
import { selectZone, selectZoneMarks, selectZonePhotos } from "@/lib/database/zones";
import { hasIntactJpeg } from "@/lib/operations/storage/files";
import type { CoreServices } from "@/types/services";
import type { Mark, ZoneDetail, ZonePoint } from "@/types/zone";

import { propagatePoint } from "./propagatePoint";
import { buildZoneOverview } from "./listZones";

export async function loadZoneDetail(
  { database, fileStore, clock }: CoreServices,
  zoneId: string,
): Promise<ZoneDetail> {
  const { settings, alignments, marks, ...records } = await runRead(database, async (reader) => {
    const zone = await selectZone(reader, zoneId);
    const photos = await selectZonePhotos(reader, zoneId);
    const marks = await selectZoneMarks(reader, zoneId);
    const unansweredMarks = marks.filter(({ answer }) => answer === null);
    const hasOlderMarks = unansweredMarks.some(
      ({ zonePhotoId }) => zonePhotoId !== photos.at(-1)?.id,
    );
    return {
      zone,
      photos,
      marks,
      unansweredMarks,
      locations: await selectZoneLocations(reader, zoneId),
      alignments: hasOlderMarks ? await selectZoneAlignments(reader, zoneId) : [],
      settings: await selectSettings(reader),
    };
  });
  const { photos, unansweredMarks, locations } = records;

  function propagateMarkForward({ zonePhotoId, position }: Mark): ZonePoint[] {
    const earlierIds = takeWhile(photos, ({ id }) => id !== zonePhotoId).map(({ id }) => id);
    return propagatePoint(alignments, { zonePhotoId, marker: position }).filter(
      (point) => !earlierIds.includes(point.zonePhotoId),
    );
  }

  return {
    ...buildZoneOverview(records, settings, clock.getNow()),
    photos: await Promise.all(
      photos.map(async (photo) => ({
        ...photo,
        isFileMissing: !(await hasIntactJpeg(fileStore, photo.filePath)),
        markCount: marks.filter(({ zonePhotoId }) => zonePhotoId === photo.id).length,
      })),
    ),
    unansweredMarks: unansweredMarks.map((mark) => ({
      ...mark,
      points: propagateMarkForward(mark),
    })),
    locations,
  };
}
