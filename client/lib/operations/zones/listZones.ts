import { groupBy, sortBy, uniqBy } from "es-toolkit";

import { type ReadHandle, runRead } from "@/lib/database/connection";
import { selectSettings } from "@/lib/database/settings";
import { selectNewestLocations } from "@/lib/database/spotLocations";
import { selectAllZonePhotos, selectUnansweredMarks, selectZones } from "@/lib/database/zones";
import { getDueAt, getReminderStartDay, isReminderOverdue } from "@/lib/rules/reminders/reminders";
import type { CoreServices } from "@/types/services";
import type { Settings } from "@/types/settings";
import { BODY_AREAS } from "@/types/spot";
import type { LocationPhoto, Mark, Zone, ZoneOverview, ZonePhoto } from "@/types/zone";

export interface ZoneRecords {
  zone: Zone;
  /** Oldest first. */
  photos: ZonePhoto[];
  /** May include those of other zones. */
  unansweredMarks: Mark[];
  locations: LocationPhoto[];
}

export function buildZoneOverview(
  { zone, photos, unansweredMarks, locations }: ZoneRecords,
  settings: Settings,
  now: Date,
): ZoneOverview {
  const photoIds = new Set(photos.map(({ id }) => id));
  const zoneLocations = locations.filter(({ zoneId }) => zoneId === zone.id);
  const latestPhoto = photos.at(-1) ?? null;
  const nextReminderAt = getDueAt(zone, getReminderStartDay(photos, now), settings, now);
  return {
    zone,
    latestPhoto,
    photoCount: photos.length,
    spotCount: uniqBy(zoneLocations, ({ spotId }) => spotId).length,
    unansweredMarkCount: unansweredMarks.filter(({ zonePhotoId }) => photoIds.has(zonePhotoId))
      .length,
    isSearchPending: photos.some(({ searchStatus }) => searchStatus === "pending"),
    nextReminderAt,
    isOverdue: isReminderOverdue(nextReminderAt, now),
  };
}

/** Every zone, from head to foot, with a fixed number of queries. */
export async function selectZoneOverviews(reader: ReadHandle, now: Date): Promise<ZoneOverview[]> {
  const settings = await selectSettings(reader);
  const zones = await selectZones(reader);
  const photosByZoneId = groupBy(await selectAllZonePhotos(reader), ({ zoneId }) => zoneId);
  const unansweredMarks = await selectUnansweredMarks(reader);
  const locations = await selectNewestLocations(reader);
  return sortBy(zones, [({ bodyArea }) => BODY_AREAS.indexOf(bodyArea)]).map((zone) => {
    const photos = photosByZoneId[zone.id] ?? [];
    return buildZoneOverview({ zone, photos, unansweredMarks, locations }, settings, now);
  });
}

export function listZones({ database, clock }: CoreServices): Promise<ZoneOverview[]> {
  return runRead(database, (reader) => selectZoneOverviews(reader, clock.getNow()));
}
