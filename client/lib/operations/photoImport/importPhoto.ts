import { runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import {
  assertImportableSize,
  getImportDate,
  type ImportDate,
} from "@/lib/rules/photoImport/photoImport";
import type { CoreServices, ImageProcessor, LoadedImage, PickedPhoto } from "@/types/services";

export interface ImportedPhoto extends ImportDate {
  image: LoadedImage;
}

/** Opens the photo picker. Returns null on cancel; otherwise the caller owns `image`. */
export async function importPhoto(services: CoreServices): Promise<ImportedPhoto | null> {
  const pickedPhoto = await services.photoPicker.pickPhoto();
  if (pickedPhoto === null) return null;
  try {
    return {
      image: await loadPickedImage(services.imageProcessor, pickedPhoto),
      ...getImportDate(pickedPhoto, services.clock.getNow()),
    };
  } finally {
    await deletePickedCopies([pickedPhoto]);
  }
}

/** Checks the picker's dimensions where it has them, so that an oversized file is never decoded. */
export async function loadPickedImage(
  imageProcessor: ImageProcessor,
  pickedPhoto: PickedPhoto,
): Promise<LoadedImage> {
  if (pickedPhoto.width > 0 && pickedPhoto.height > 0) assertImportableSize(pickedPhoto);
  const image = await imageProcessor.loadImage(pickedPhoto.uri);
  try {
    assertImportableSize(image);
    return image;
  } catch (error) {
    image.releaseMemory();
    throw error;
  }
}

/** The launch cleanup clears the cache of any copy that remains. */
export async function deletePickedCopies(pickedPhotos: PickedPhoto[]): Promise<void> {
  for (const photo of pickedPhotos)
    await runRecoverableStep("deleteCopy", () => photo.deleteCopy());
}
