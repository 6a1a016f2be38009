import type { FakeFileStore } from "@dev/fakes/fakeFileStore";
import sharp, { type Region, type Sharp } from "sharp";

import type { RgbaImage } from "@/types/analysis";
import { AppError } from "@/types/errors";
import type { PixelRect } from "@/types/geometry";
import type { Collage, ImageProcessor, LoadedImage } from "@/types/services";

import { DATA_DIRECTORY_URI } from "./memoryFileBackend";

export interface TestImageProcessor extends ImageProcessor {
  /** The arguments of `renderCollage`, which draws only the background here. */
  collages: Collage[];
  createImage(pixels: RgbaImage): LoadedImage;
  /** Throws when `image` was released. */
  getPixels(image: LoadedImage): RgbaImage;
  getUnreleasedImageCount(): number;
}

async function readPixels(pipeline: Sharp): Promise<RgbaImage> {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

/** Accepts fractional pixels, as the device adapter does. sharp rejects a crop outside the image. */
function roundCrop({ x, y, width, height }: PixelRect): Region {
  return {
    left: Math.trunc(x),
    top: Math.trunc(y),
    width: Math.round(width),
    height: Math.round(height),
  };
}

export function openPixels({ width, height, data }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: false });
}

export function createSharpImageProcessor(fileStore: FakeFileStore): TestImageProcessor {
  // Keyed by `source`, which is the native reference on a phone and survives an object spread.
  const pixelsBySource = new Map<LoadedImage["source"], RgbaImage>();
  const collages: Collage[] = [];
  let imageCount = 0;

  function getPixels({ source }: Pick<LoadedImage, "source">): RgbaImage {
    const pixels = pixelsBySource.get(source);
    if (pixels === undefined) throw new Error(`image was released: ${JSON.stringify(source)}`);
    return pixels;
  }

  function createImage(pixels: RgbaImage): LoadedImage {
    const source = { uri: `memory://image-${++imageCount}` };
    pixelsBySource.set(source, pixels);
    return {
      width: pixels.width,
      height: pixels.height,
      source,
      releaseMemory() {
        if (!pixelsBySource.delete(source)) throw new Error(`released twice, uri=${source.uri}`);
      },
    };
  }

  async function readUri(uri: string): Promise<Uint8Array> {
    const cachedChunks = fileStore.cacheFiles.get(uri);
    if (cachedChunks !== undefined) return Buffer.concat(cachedChunks);
    if (!uri.startsWith(DATA_DIRECTORY_URI)) throw new Error(`no file at uri=${uri}`);
    return fileStore.readFile(uri.slice(DATA_DIRECTORY_URI.length));
  }

  return {
    collages,
    createImage,
    getPixels,
    getUnreleasedImageCount: () => pixelsBySource.size,
    async loadImage(uri) {
      try {
        const pipeline = sharp(await readUri(uri), { autoOrient: true, limitInputPixels: false });
        return createImage(await readPixels(pipeline.toColorspace("srgb")));
      } catch (cause) {
        throw new AppError("imageUnreadable", `cannot decode uri=${uri}`, { cause });
      }
    },
    async transformImage(image, { rotationDegrees, crop, outputWidth }) {
      const pipeline = openPixels(getPixels(image));
      if (rotationDegrees) pipeline.rotate(rotationDegrees);
      if (crop) pipeline.extract(roundCrop(crop));
      if (outputWidth) pipeline.resize({ width: Math.ceil(outputWidth) });
      return createImage(await readPixels(pipeline));
    },
    async encodeJpeg(image, quality) {
      const pipeline = openPixels(getPixels(image)).jpeg({ quality: Math.round(quality * 100) });
      return new Uint8Array(await pipeline.toBuffer());
    },
    async renderCollage(collage) {
      collages.push(collage);
      const { width, height, backgroundColor: background } = collage;
      const canvas = sharp({ create: { width, height, channels: 3, background } });
      return new Uint8Array(await canvas.jpeg().toBuffer());
    },
  };
}
