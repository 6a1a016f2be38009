import sharp, { type Sharp } from "sharp";

import type { RgbaImage } from "@/types/analysis";
import type { Point } from "@/types/geometry";

/** About 2.5 pixels for each point of a picture on a phone. */
export const PICTURE_HEIGHT_PX = 420;

const LINE_STYLE = 'fill="none" stroke="white" stroke-width="0.011" stroke-linecap="round"';
const DASH_STYLE = 'stroke-dasharray="0.018 0.03"';

export function openImage({ width, height, data }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** The unit of `content` is the picture's height. */
export function createSvg(content: string, widthPx: number): Buffer {
  const size = `width="${widthPx}" height="${PICTURE_HEIGHT_PX}"`;
  const viewBox = `0 0 ${widthPx / PICTURE_HEIGHT_PX} 1`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox}">${content}</svg>`,
  );
}

export function drawRing([x, y]: Point, radius: number, isDashed = false): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" ${LINE_STYLE} ${isDashed ? DASH_STYLE : ""}/>`;
}

export function drawPolyline(points: Point[], isDashed = false): string {
  return `<polyline points="${points.join(" ")}" ${LINE_STYLE} ${isDashed ? DASH_STYLE : ""}/>`;
}

/** Draws `content` out of focus. Each picture can have one such layer. */
export function drawBlurred(content: string, sigma: number): string {
  const region = 'filterUnits="userSpaceOnUse" x="-1" y="-1" width="4" height="3"';
  return `<filter id="blur" color-interpolation-filters="sRGB" ${region}><feGaussianBlur stdDeviation="${sigma}"/></filter><g filter="url(#blur)">${content}</g>`;
}
