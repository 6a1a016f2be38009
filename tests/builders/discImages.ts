import { createRadialPolygon } from "@/lib/geometry/radialProfile";
import type { RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

export type Rgb = [red: number, green: number, blue: number];

export const SKIN_COLOR: Rgb = [220, 175, 150];
export const SPOT_COLOR: Rgb = [110, 65, 45];

export interface Disc extends Circle {
  color?: Rgb;
}

/** `getColor` receives the normalized center of each pixel. */
export function buildImage(
  sizePx: number,
  getColor: (x: number, y: number) => number[],
): RgbaImage {
  const data = new Uint8ClampedArray(sizePx * sizePx * 4).fill(255);
  for (let row = 0; row < sizePx; row++) {
    for (let column = 0; column < sizePx; column++) {
      data.set(
        getColor((column + 0.5) / sizePx, (row + 0.5) / sizePx),
        4 * (row * sizePx + column),
      );
    }
  }
  return { width: sizePx, height: sizePx, data: new Uint8Array(data) };
}

/** Flat discs on flat skin, later ones on top, multiplied by `getGain`. */
export function buildDiscImage(
  discs: Disc[],
  sizePx = 256,
  getGain: (x: number, y: number) => number = () => 1,
): RgbaImage {
  const topFirst = [...discs].reverse();
  return buildImage(sizePx, (x, y) => {
    const disc = topFirst.find(
      ({ center, radius }) => Math.hypot(x - center[0], y - center[1]) < radius,
    );
    const color = disc === undefined ? SKIN_COLOR : (disc.color ?? SPOT_COLOR);
    return color.map((value) => value * getGain(x, y));
  });
}

export function buildCircleContour(radius: number, center: Point = [0.5, 0.5]): Point[] {
  return createRadialPolygon(center, new Array<number>(96).fill(radius));
}

/** A contour whose radius varies by `amplitude` of `radius`, in five lobes. */
export function buildLobedContour(radius: number, amplitude: number, phase = 0): Point[] {
  const radii = Array.from(
    { length: 96 },
    (_, index) => radius * (1 + amplitude * Math.cos(phase + (5 * 2 * Math.PI * index) / 96)),
  );
  return createRadialPolygon([0.5, 0.5], radii);
}
