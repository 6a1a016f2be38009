/** Converts an sRGB level (0–255) to linear light (0–1). */
export function decodeSrgb(level: number): number {
  const value = level / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Converts linear light (0–1) to an unrounded sRGB level (0–255). */
export function encodeSrgb(light: number): number {
  return 255 * (light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055);
}
