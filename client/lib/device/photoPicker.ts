import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import { AppError } from "@/types/errors";
import type { PhotoPicker, PickedPhoto } from "@/types/services";

import { isDiskFullError } from "./storageErrors";
import type { UriFiles } from "./uriFiles";

export function createPhotoPicker(uriFiles: UriFiles): PhotoPicker {
  function createPickedPhoto({
    uri,
    width,
    height,
    fileName,
    exif,
  }: ImagePickerAsset): PickedPhoto {
    const exifDateTime: unknown = exif?.DateTimeOriginal;
    return {
      uri,
      // Android reports -1 for a file whose header it cannot read.
      width: Math.max(0, width),
      height: Math.max(0, height),
      fileName: fileName ?? null,
      exifDateTime: typeof exifDateTime === "string" ? exifDateTime : null,
      deleteCopy: () => uriFiles.deleteFile(uri),
    };
  }

  return {
    async pickPhoto() {
      const { assets } = await launchPicker({});
      return assets && createPickedPhoto(assets[0]);
    },
    async pickPhotos(selectionLimit) {
      const { assets } = await launchPicker({ allowsMultipleSelection: true, selectionLimit });
      return assets?.map(createPickedPhoto) ?? [];
    },
  };
}

async function launchPicker(options: ImagePickerOptions): Promise<ImagePickerResult> {
  try {
    // With any other quality or representation mode, the picker decodes the image at full size.
    return await launchImageLibraryAsync({
      ...options,
      mediaTypes: ["images"],
      exif: true,
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
  } catch (error) {
    const code = isDiskFullError(error) ? "storageFull" : "imageUnreadable";
    throw new AppError(code, "launchImageLibraryAsync failed", { cause: error });
  }
}
