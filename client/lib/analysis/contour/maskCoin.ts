import { range } from "es-toolkit";

import type { RgbaImage } from "@/types/analysis";
import type { Circle } from "@/types/geometry";

import { getMedian } from "../image/statistics";
import { rasterizeCircle } from "../raster/rasterize";

/** A copy of `image` with `coin` in the median color of the rest, so that it is not a blob. */
export function maskCoin(image: RgbaImage, coin: Circle): RgbaImage {
  const isCoin = rasterizeCircle(coin, image.width, image.height).data;
  const otherIndices = range(isCoin.length).filter((index) => isCoin[index] === 0);
  const color = range(3).map((channel) =>
    getMedian(otherIndices.map((index) => image.data[4 * index + channel])),
  );
  const data = image.data.slice();
  isCoin.forEach((value, index) => {
    if (value === 1) data.set(color, 4 * index);
  });
  return { ...image, data };
}
