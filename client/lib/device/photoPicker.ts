import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from "expo-image-picker";

import { AppError } from "@/types/errors";
import type { PhotoPicker } from "@/types/services";

import { isDiskFullError } from "./storageErrors";
import type { UriFiles } from "./uriFiles";

export function createPhotoPicker(uriFiles: UriFiles): PhotoPicker {
  return {
    async pickPhoto() {
      const result = await launchPicker();
      if (result.canceled) return null;

      const [{ uri, width, height, exif }] = result.assets;
      const exifDateTime: unknown = exif?.DateTimeOriginal;
      return {
        uri,
        // Android reports -1 for a file whose header it cannot read.
        width: Math.max(0, width),
        height: Math.max(0, height),
        exifDateTime: typeof exifDateTime === "string" ? exifDateTime : null,
        deleteCopy: () => uriFiles.deleteFile(uri),
      };
    },
  };
}

async function launchPicker(): Promise<ImagePickerResult> {
  try {
    // With any other quality or representation mode, the picker decodes the image at full size.
    return await launchImageLibraryAsync({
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
