import { runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import { assertImportableSize, parseExifDateTime } from "@/lib/rules/photoImport/photoImport";
import type { CoreServices, ImageProcessor, LoadedImage, PickedPhoto } from "@/types/services";

export interface ImportedPhoto {
  image: LoadedImage;
  /** Null when the file has no usable date. */
  takenAt: Date | null;
}

/** Opens the photo picker. Returns null on cancel; otherwise the caller owns `image`. */
export async function importPhoto(services: CoreServices): Promise<ImportedPhoto | null> {
  const pickedPhoto = await services.photoPicker.pickPhoto();
  if (pickedPhoto === null) return null;
  try {
    return {
      image: await loadPickedImage(services.imageProcessor, pickedPhoto),
      takenAt: parseExifDateTime(pickedPhoto.exifDateTime, services.clock.getNow()),
    };
  } finally {
    await runRecoverableStep("deleteCopy", () => pickedPhoto.deleteCopy());
  }
}

/** Checks the picker's dimensions where it has them, so that an oversized file is never decoded. */
async function loadPickedImage(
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
