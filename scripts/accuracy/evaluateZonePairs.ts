import path from "node:path";

import sharp from "sharp";
import { z } from "zod";

import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { compareZonePhotos } from "@/lib/analysis/zones/compareZonePhotos";
import { mapToEarlier } from "@/lib/analysis/zones/mapping";
import type { RgbaImage } from "@/types/analysis";
import { pointSchema, type Point } from "@/types/geometry";

import { encodeZoneJpeg } from "../encodeZoneJpeg";

export const zonePairSchema = z.object({
  id: z.string(),
  group: z.string(),
  earlier: z.string(),
  later: z.string(),
  landmarks: z.array(z.object({ earlier: pointSchema, later: pointSchema })),
  newMarks: z.array(pointSchema),
});
type ZonePair = z.infer<typeof zonePairSchema>;

export interface ZonePairResult extends Omit<ZonePair, "earlier" | "later"> {
  isAligned: boolean;
  /** Each landmark's `later` point in the earlier photo. */
  mappedLandmarks: (Point | null)[];
  foundMarks: Point[];
}

export async function evaluateZonePairs(
  directory: string,
  pairs: ZonePair[],
): Promise<ZonePairResult[]> {
  async function readPhoto(file: string): Promise<RgbaImage> {
    return decodeJpeg(await encodeZoneJpeg(sharp(path.join(directory, file))));
  }

  const results: ZonePairResult[] = [];
  for (const { earlier, later, ...pair } of pairs) {
    const comparison = await compareZonePhotos(await readPhoto(earlier), await readPhoto(later));
    results.push({
      ...pair,
      isAligned: comparison !== null,
      mappedLandmarks: pair.landmarks.map(
        (landmark) => comparison && mapToEarlier(comparison.mapping, landmark.later),
      ),
      foundMarks: comparison?.newMarks.map(({ position }) => position) ?? [],
    });
  }
  return results;
}
