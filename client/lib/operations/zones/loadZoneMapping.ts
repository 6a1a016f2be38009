import { takeWhile } from "es-toolkit";

import { compareZonePhotos } from "@/lib/analysis/zones/compareZonePhotos";
import { getUncomparedRects } from "@/lib/analysis/zones/mapping";
import { runRead } from "@/lib/database/connection";
import { selectPhotoAlignment } from "@/lib/database/zoneAlignments";
import { selectZonePhotos } from "@/lib/database/zones";
import type { PixelRect } from "@/types/geometry";
import type { CoreServices } from "@/types/services";
import type { ZonePhoto } from "@/types/zone";
import type { ZoneMapping } from "@/types/zoneAnalysis";

import { searchPhoto } from "./searchZone";
import { loadAnalysisImage } from "./zoneImages";

/** The stored mapping of the pair, or else a computed one. Null when the photos do not align. */
export async function loadZoneMapping(
  services: CoreServices,
  { earlier, later }: { earlier: ZonePhoto; later: ZonePhoto },
  signal?: AbortSignal,
): Promise<ZoneMapping | null> {
  const alignment = await runRead(services.database, (reader) =>
    selectPhotoAlignment(reader, later.id),
  );
  if (alignment?.earlierPhotoId === earlier.id) return alignment.mapping;
  const earlierImage = await loadAnalysisImage(services, earlier);
  const laterImage = await loadAnalysisImage(services, later);
  if (earlierImage === null || laterImage === null) return null;
  return (await compareZonePhotos(earlierImage, laterImage, { signal }))?.mapping ?? null;
}

/** What the search of an aligned photo did not cover. A restored photo has no stored alignment, so it is aligned again. */
export async function loadUncomparedRects(
  services: CoreServices,
  photo: ZonePhoto,
  signal?: AbortSignal,
): Promise<PixelRect[]> {
  const { alignment, photos } = await runRead(services.database, async (reader) => ({
    alignment: await selectPhotoAlignment(reader, photo.id),
    photos: await selectZonePhotos(reader, photo.zoneId),
  }));
  const result =
    alignment ??
    (await searchPhoto(
      services,
      takeWhile(photos, ({ id }) => id !== photo.id),
      photo,
      { signal },
    ));
  return result === null
    ? [{ x: 0, y: 0, width: 1, height: 1 }]
    : getUncomparedRects(result.mapping);
}
