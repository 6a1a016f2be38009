import type { Sharp } from "sharp";

/** The quality at which the app stores both copies of a photo. */
const JPEG_QUALITY_PCT = 92;

/** Makes a square JPEG as the phone does, whose resizing is bilinear. */
export function encodeJpeg(source: Sharp, sizePx: number): Promise<Uint8Array> {
  return source
    .resize(sizePx, sizePx, { kernel: "linear", fastShrinkOnLoad: false })
    .jpeg({ quality: JPEG_QUALITY_PCT })
    .toBuffer();
}
