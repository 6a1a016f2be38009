import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";

import { renderJpeg } from "@/lib/operations/storage/images";
import type { ImageProcessor, LoadedImage } from "@/types/services";

/** The longest side of a stored shot. */
const MAX_SHOT_SIDE_PX = 3072;
/** Wide enough that no two pictures are equal, and small enough to hash in milliseconds. */
const HASH_IMAGE_WIDTH_PX = 128;

/** The JPEG of the uncropped shot, which is kept so that the photo can be edited later. */
export function encodeShot(imageProcessor: ImageProcessor, shot: LoadedImage): Promise<Uint8Array> {
  const scale = Math.min(1, MAX_SHOT_SIDE_PX / Math.max(shot.width, shot.height));
  return renderJpeg(imageProcessor, shot, { outputWidth: Math.floor(shot.width * scale) });
}

/** Hashes pixels instead of the file, so that a renamed copy or one without EXIF data matches. */
export async function getSourceHash(
  imageProcessor: ImageProcessor,
  shot: LoadedImage,
): Promise<string> {
  const jpeg = await renderJpeg(imageProcessor, shot, { outputWidth: HASH_IMAGE_WIDTH_PX });
  return bytesToHex(sha256(jpeg));
}
