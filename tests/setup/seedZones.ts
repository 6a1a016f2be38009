import { getWideGroundTruth, renderWideScene, type WideScene } from "@dev/syntheticSkin";
import { subMonths } from "date-fns";
import { memoize } from "es-toolkit";

import { consumeImage } from "@/lib/operations/storage/images";
import { createZone, type NewZone } from "@/lib/operations/zones/saveZone";
import { type NewZonePhoto, saveZonePhoto } from "@/lib/operations/zones/saveZonePhoto";
import { encodeZonePhoto } from "@/lib/operations/zones/zoneImages";
import type { Point } from "@/types/geometry";

import type { TestServices } from "./createTestServices";
import { openPixels } from "./sharpImageProcessor";

const WIDTH_PX = 576;
const HEIGHT_PX = 768;
export const WIDE_ASPECT_RATIO = WIDTH_PX / HEIGHT_PX;

export interface ZonePhotoSeed extends Partial<Pick<NewZonePhoto, "takenAt" | "isDateFromClock">> {
  scene?: Partial<WideScene>;
}

export interface ZoneSeed extends Partial<NewZone> {
  /** Oldest first. Photos without `takenAt` are a month apart, and the last is a month old. */
  photos?: ZonePhotoSeed[];
}

const renderCachedScene = memoize(
  (scene: Partial<WideScene>) => renderWideScene(scene, WIDTH_PX, HEIGHT_PX),
  { getCacheKey: (scene) => JSON.stringify(scene) },
);

/** A file for `photoPicker.queuePhoto`. */
export function renderWideJpeg(scene: Partial<WideScene> = {}): Promise<Buffer> {
  return openPixels(renderCachedScene(scene)).jpeg({ quality: 95 }).toBuffer();
}

/** Returns the photo's id. Its search stays pending. */
export async function seedZonePhoto(
  services: TestServices,
  zoneId: string,
  { scene = {}, ...dates }: ZonePhotoSeed = {},
): Promise<string> {
  const { imageProcessor, clock } = services;
  const encodedPhoto = await consumeImage(
    Promise.resolve(imageProcessor.createImage(renderCachedScene(scene))),
    (image) => encodeZonePhoto(imageProcessor, image),
  );
  return saveZonePhoto(services, {
    zoneId,
    takenAt: clock.getNow(),
    isDateFromClock: true,
    ...dates,
    ...encodedPhoto,
  });
}

/** The searches stay pending until `searchZone` is called. */
export async function seedZone(
  services: TestServices,
  { photos = [], ...values }: ZoneSeed = {},
): Promise<{ zoneId: string; photoIds: string[] }> {
  const zoneId = await createZone(services, {
    name: "Upper back",
    bodyArea: "upperBack",
    side: "none",
    reminderMonths: 3,
    suggestionId: "upperBack",
    ...values,
  });
  const photoIds = [];
  for (const [index, photo] of photos.entries()) {
    const takenAt = subMonths(services.clock.getNow(), photos.length - index);
    photoIds.push(await seedZonePhoto(services, zoneId, { takenAt, ...photo }));
  }
  return { zoneId, photoIds };
}

/** The back of the default scene in another pose, with one mark added. */
export const MARKED_SCENE: Partial<WideScene> = {
  poseSeed: 2,
  addedMarks: [{ centerMm: [-30, 45], diameterMm: 5.5 }],
};

/** Where the added mark of `MARKED_SCENE` is, in that scene with `changes`. */
export function getAddedMarkPosition(changes: Partial<WideScene> = {}): Point {
  return getWideGroundTruth({ ...MARKED_SCENE, ...changes }, WIDE_ASPECT_RATIO).addedMarks[0];
}

/** The largest mark that the scene has in every pose. */
export function getLargestMarkPosition(scene: Partial<WideScene> = {}): Point {
  return getWideGroundTruth(scene, WIDE_ASPECT_RATIO).marks[0];
}
