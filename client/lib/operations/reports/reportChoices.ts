import { groupBy } from "es-toolkit";

import { type ReadHandle, runRead } from "@/lib/database/connection";
import { selectAllZonePhotos, selectZones } from "@/lib/database/zones";
import { readSpotWithPhotos } from "@/lib/operations/spotDetail/loadSpotDetail";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { sortByUrgency } from "@/lib/rules/attention/urgency";
import { isPhotoUsable } from "@/lib/rules/attention/usability";
import { getKeyPhotoIds, type KeyPhotoIds } from "@/lib/rules/reports/reportPhotos";
import type { CoreServices } from "@/types/services";
import type { SpotOverview } from "@/types/spotViews";
import type { ZonePhoto } from "@/types/zone";

export interface NamedZonePhoto extends ZonePhoto {
  zoneName: string;
}

/** What the report builder offers. */
export interface ReportChoices {
  /** Most urgent first. */
  spots: { overview: SpotOverview; keyPhotoIds: KeyPhotoIds }[];
  zonePhotos: NamedZonePhoto[];
}

export async function loadReportChoices(services: CoreServices): Promise<ReportChoices> {
  const spots: ReportChoices["spots"] = [];
  for (const overview of sortByUrgency(await listSpots(services))) {
    const { spot, latestPhoto } = overview;
    const needsPhotos = latestPhoto !== null && !isPhotoUsable(latestPhoto);
    const photos = needsPhotos ? (await readSpotWithPhotos(services, spot.id)).photos : [];
    spots.push({ overview, keyPhotoIds: getKeyPhotoIds(overview, photos) });
  }
  const zonePhotos = await runRead(services.database, (reader) => selectNamedZonePhotos(reader));
  return { spots, zonePhotos };
}

/** Zone by zone, and newest first within each. */
export async function selectNamedZonePhotos(reader: ReadHandle): Promise<NamedZonePhoto[]> {
  const photosByZone = groupBy(await selectAllZonePhotos(reader), ({ zoneId }) => zoneId);
  return (await selectZones(reader)).flatMap(({ id, name }) =>
    (photosByZone[id] ?? []).map((photo) => ({ ...photo, zoneName: name })).reverse(),
  );
}
