import { decode } from "jpeg-js";

import type { RgbaImage } from "@/types/analysis";

/** Throws when `bytes` is not a JPEG. */
export function decodeJpeg(bytes: Uint8Array): RgbaImage {
  // Without `useTArray`, jpeg-js allocates a Buffer, which Hermes does not have.
  const { width, height, data } = decode(bytes, { useTArray: true, formatAsRGBA: true });
  return { width, height, data };
}
