import { REFERENCE_ZOOM } from "@dev/fakes/fakeCamera";
import type { SkinScene } from "@dev/syntheticSkin";
import { subMonths } from "date-fns";

import { launchApp } from "@/lib/operations/app/launchApp";
import { refreshEntitlement } from "@/lib/operations/paywall/entitlement";
import { type NewPhoto, savePhoto } from "@/lib/operations/photos/savePhoto";
import { analyzePhoto } from "@/lib/operations/review/analyzePhoto";
import { updateSettings } from "@/lib/operations/settings/settings";
import { createSpot, updateSpot } from "@/lib/operations/spots/saveSpot";
import { consumeImage, encodePhoto } from "@/lib/operations/storage/images";
import type { ContourCorrection } from "@/types/analysis";
import type { SpotFormValues, SpotStatus } from "@/types/spot";

import { createTestServices, type TestServices } from "./createTestServices";
import { CONFIRMING_CONTROL } from "./revisionControl";
import { renderCachedSkin } from "./skinImages";

export interface PhotoSeed extends Partial<Omit<NewPhoto, "spotId" | "encodedPhoto" | "analysis">> {
  scene?: Partial<SkinScene>;
  renderSizePx?: number;
  correction?: ContourCorrection;
}

export interface SpotSeed extends Partial<SpotFormValues> {
  status?: SpotStatus;
  /** Oldest first. Photos without `takenAt` are a month apart, and the last is a month old. */
  photos?: PhotoSeed[];
}

/** A phone on which the app has launched and the disclaimer is accepted. */
export async function createOnboardedServices({ isPro = false } = {}): Promise<TestServices> {
  const services = createTestServices();
  await launchApp(services);
  await updateSettings(services, { disclaimerAcceptedAt: services.clock.getNow() });
  if (isPro) {
    services.billing.grantPro();
    await refreshEntitlement(services);
  }
  return services;
}

/** Encodes and measures synthetic skin through the app's operations, and saves nothing. */
export async function prepareNewPhoto(
  services: TestServices,
  spotId: string,
  { scene = {}, renderSizePx, correction, ...fields }: PhotoSeed = {},
): Promise<NewPhoto> {
  const { imageProcessor, clock } = services;
  const encodedPhoto = await consumeImage(
    Promise.resolve(imageProcessor.createImage(renderCachedSkin(scene, renderSizePx))),
    (image) => encodePhoto(imageProcessor, image),
  );
  const sizeReference = fields.sizeReference ?? null;
  const analysis = await analyzePhoto(services, {
    spotId,
    thumbnailJpeg: encodedPhoto.thumbnailJpeg,
    correction: correction ?? null,
    sizeReference,
  });

  return {
    spotId,
    encodedPhoto,
    analysis,
    sizeReference,
    shotJpeg: null,
    edits: null,
    sourceHash: null,
    takenAt: clock.getNow(),
    source: "camera",
    note: "",
    cameraZoom: REFERENCE_ZOOM,
    isTorchOn: false,
    cameraFacing: "back",
    cropFraction: 1,
    symptomKinds: [],
    isDateFromClock: false,
    isNewBaseline: null,
    ...fields,
  };
}

/** Returns the photo's id. */
export async function seedPhoto(
  services: TestServices,
  spotId: string,
  seed?: PhotoSeed,
): Promise<string> {
  return savePhoto(services, await prepareNewPhoto(services, spotId, seed), CONFIRMING_CONTROL);
}

export async function seedSpot(
  services: TestServices,
  { photos = [], status = "active", ...values }: SpotSeed = {},
): Promise<{ spotId: string; photoIds: string[] }> {
  const spotId = await createSpot(services, {
    label: "Left shoulder mole",
    bodyArea: "upperBack",
    side: "left",
    notes: "",
    reminderMonths: 3,
    pin: null,
    ...values,
  });

  const photoIds = [];
  for (const [index, photo] of photos.entries()) {
    const takenAt = subMonths(services.clock.getNow(), photos.length - index);
    photoIds.push(await seedPhoto(services, spotId, { takenAt, ...photo }));
  }
  if (status === "archived") await updateSpot(services, spotId, { status });
  return { spotId, photoIds };
}
