import type { RgbaImage } from "@/types/analysis";

/** Selects red and blue of a packed pixel, each with 8 spare bits above it for a sum. */
export const RED_BLUE_MASK = 0x00ff00ff;
export const GREEN_MASK = 0x0000ff00;

/**
 * One little-endian integer a pixel, with red in the lowest byte. Without a JIT, one read and two
 * masked additions take half the time of three reads.
 */
export function getPackedPixels({ width, height, data }: RgbaImage): Int32Array {
  const aligned = data.byteOffset % 4 === 0 ? data : new Uint8Array(data);
  return new Int32Array(aligned.buffer, aligned.byteOffset, width * height);
}
