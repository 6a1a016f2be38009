import type { Sharp } from "sharp";

import { ZONE_ANALYSIS_SIZE_PX } from "@/lib/analysis/zones/compareZonePhotos";

const JPEG_QUALITY_PCT = 92;

/** Makes the JPEG of a zone photo that the phone analyzes. */
export function encodeZoneJpeg(source: Sharp): Promise<Uint8Array> {
  return source
    .resize(ZONE_ANALYSIS_SIZE_PX, ZONE_ANALYSIS_SIZE_PX, {
      fit: "inside",
      kernel: "linear",
      fastShrinkOnLoad: false,
    })
    .jpeg({ quality: JPEG_QUALITY_PCT })
    .toBuffer();
}
