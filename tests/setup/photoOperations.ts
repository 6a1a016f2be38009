import type { SkinScene } from "@dev/syntheticSkin";
import { subMonths } from "date-fns";

import {
  type ImportOutcome,
  importPickedPhoto,
} from "@/lib/operations/photoImport/importPickedPhoto";
import { editPhoto, loadEditablePhoto } from "@/lib/operations/photos/editPhoto";
import type { RevisionControl } from "@/lib/operations/photos/reviseSpot";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import type { PhotoEdits } from "@/types/photoEdits";
import type { SpotDetail } from "@/types/spotViews";

import type { TestServices } from "./createTestServices";
import { CONFIRMING_CONTROL } from "./revisionControl";
import { seedSpot } from "./seedData";
import { renderSkinJpeg } from "./skinImages";

/** Opens a stored photo, saves `changes` to its edits, and releases it. */
export async function editStoredPhoto(
  services: TestServices,
  photoId: string,
  changes: Partial<PhotoEdits>,
  control: RevisionControl = CONFIRMING_CONTROL,
): Promise<void> {
  const editable = await loadEditablePhoto(services, photoId);
  try {
    await editPhoto(services, { editable, edits: { ...editable.edits, ...changes } }, control);
  } finally {
    editable.shot.releaseMemory();
  }
}

/** Imports `bytes` as one file of a batch. A null `ageMonths` stands for a file without a date. */
export async function importFile(
  services: TestServices,
  spotId: string,
  bytes: Uint8Array,
  ageMonths: number | null,
): Promise<ImportOutcome> {
  services.photoPicker.queuePhoto(bytes);
  const [pickedPhoto] = await services.photoPicker.pickPhotos(1);
  const takenAt = ageMonths === null ? null : subMonths(services.clock.getNow(), ageMonths);
  return importPickedPhoto(services, { spotId, pickedPhoto, takenAt }, CONFIRMING_CONTROL);
}

/** Adds a spot whose photos are imported a month apart, so that each keeps its shot. */
export async function seedImportedSpot(
  services: TestServices,
  scenes: Partial<SkinScene>[],
  sizePx?: number,
): Promise<SpotDetail> {
  const { spotId } = await seedSpot(services);
  for (const [index, scene] of scenes.entries()) {
    await importFile(services, spotId, await renderSkinJpeg(scene, sizePx), scenes.length - index);
  }
  return loadSpotDetail(services, spotId);
}
