import type { TestServices } from "@tests/setup/createTestServices";
import { seedZone, WIDE_ASPECT_RATIO, type ZoneSeed } from "@tests/setup/seedZones";
import { parseISO, subDays } from "date-fns";
import { without } from "es-toolkit";

import { findNearestIndex } from "@/lib/geometry/points";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { loadZoneDetail } from "@/lib/operations/zones/loadZoneDetail";
import { setSpotLocation } from "@/lib/operations/zones/locateSpot";
import { searchZone } from "@/lib/operations/zones/searchZone";
import type { Point } from "@/types/geometry";
import type { BodyPin } from "@/types/spot";

import { getWideGroundTruth, type WideScene } from "../syntheticSkin";
import { SAMPLE_DATE } from "./sampleFile";

/** The largest marks of a scene, which are the ones that a user would track. */
const LOCATED_MARK_COUNT = 24;

export interface SampleZone extends Omit<ZoneSeed, "photos"> {
  scene: Partial<WideScene>;
  /** Oldest first. */
  photos: ({ ageDays: number } & Partial<WideScene>)[];
  /** Locates the sample's pinned spots of the zone's body area on marks of the first photo. */
  hasSpots?: boolean;
  isSearchPending?: boolean;
}

/** The skin that the fake camera shows, so that a new photo aligns with these. */
export const UPPER_BACK_ZONE: SampleZone = {
  scene: {},
  hasSpots: true,
  photos: [
    { ageDays: 190, poseSeed: 1 },
    { ageDays: 98, poseSeed: 0 },
    {
      ageDays: 6,
      poseSeed: 2,
      addedMarks: [
        { centerMm: [-30, 45], diameterMm: 5.5 },
        { centerMm: [55, -20], diameterMm: 4.5 },
      ],
    },
  ],
};

/** Overdue with nothing marked, unaligned, not searched, and without photos. */
export const EDGE_CASE_ZONES: SampleZone[] = [
  {
    name: "Lower back",
    suggestionId: "lowerBack",
    bodyArea: "lowerBack",
    hasSpots: true,
    scene: { seed: 3, tone: "medium" },
    photos: [{ ageDays: 200 }, { ageDays: 104, poseSeed: 1 }],
  },
  {
    name: "Right inner arm",
    suggestionId: "rightInnerArm",
    bodyArea: "arm",
    side: "right",
    scene: { seed: 2, bodyPart: "limb" },
    photos: [{ ageDays: 120 }, { ageDays: 27, seed: 9 }],
  },
  {
    name: "Outside of the left calf, to the heel",
    suggestionId: null,
    bodyArea: "leg",
    side: "left",
    isSearchPending: true,
    scene: { seed: 5, tone: "brown", bodyPart: "limb" },
    photos: [{ ageDays: 110 }, { ageDays: 12, poseSeed: 1 }],
  },
  { name: "Soles", suggestionId: "soles", bodyArea: "foot", scene: {}, photos: [] },
];

export const LARGE_SAMPLE_ZONES: SampleZone[] = [UPPER_BACK_ZONE, EDGE_CASE_ZONES[0]];

/** Where a pin of the body map's back view is in a wide scene of the back. */
function projectPin({ position: [x, y] }: BodyPin): Point {
  return [0.5 + (x - 0.5) * 1.15, 0.22 + (y - 0.18) * 2.15];
}

export async function addSampleZone(
  services: TestServices,
  { scene, photos, hasSpots, isSearchPending, ...values }: SampleZone,
): Promise<void> {
  const photoSeeds = photos.map(({ ageDays, ...changes }) => ({
    takenAt: subDays(parseISO(`${SAMPLE_DATE}T10:00`), ageDays),
    scene: { ...scene, ...changes },
  }));
  const { zoneId, photoIds } = await seedZone(services, { ...values, photos: photoSeeds });

  if (hasSpots) {
    const { zone } = await loadZoneDetail(services, zoneId);
    let marks = getWideGroundTruth(photoSeeds[0].scene, WIDE_ASPECT_RATIO).marks.slice(
      0,
      LOCATED_MARK_COUNT,
    );
    for (const { spot } of await listSpots(services)) {
      if (spot.bodyArea !== zone.bodyArea || spot.pin === null) continue;
      const marker = marks[findNearestIndex(marks, projectPin(spot.pin))];
      marks = without(marks, marker);
      await setSpotLocation(services, spot.id, { zonePhotoId: photoIds[0], marker });
    }
  }
  if (!isSearchPending) await searchZone(services, zoneId);
}
