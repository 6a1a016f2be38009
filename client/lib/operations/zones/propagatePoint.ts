import { mapToEarlier, mapToLater } from "@/lib/analysis/zones/mapping";
import type { ZoneAlignment, ZonePoint } from "@/types/zone";

/** Returns `start`, and the same skin on every photo that a chain of `alignments` reaches. */
export function propagatePoint(alignments: ZoneAlignment[], start: ZonePoint): ZonePoint[] {
  const markers = new Map([[start.zonePhotoId, start.marker]]);
  // A Map iterator also visits the entries that the loop adds.
  for (const [photoId, marker] of markers) {
    for (const { zonePhotoId, earlierPhotoId, mapping } of alignments) {
      if (photoId === earlierPhotoId && !markers.has(zonePhotoId)) {
        const laterMarker = mapToLater(mapping, marker);
        if (laterMarker !== null) markers.set(zonePhotoId, laterMarker);
      }
      if (photoId === zonePhotoId && !markers.has(earlierPhotoId)) {
        const earlierMarker = mapToEarlier(mapping, marker);
        if (earlierMarker !== null) markers.set(earlierPhotoId, earlierMarker);
      }
    }
  }
  return [...markers].map(([zonePhotoId, marker]) => ({ zonePhotoId, marker }));
}
