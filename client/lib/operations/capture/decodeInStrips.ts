import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { consumeImage, renderJpeg } from "@/lib/operations/storage/images";
import type { RgbaImage } from "@/types/analysis";
import type { ImageProcessor, LoadedImage } from "@/types/services";

/** Without a JIT, decoding this many pixels takes about as long as one step of an analysis. */
const STRIP_PIXEL_COUNT = 256 * 256;

/** The pixels of `image` at `outputWidth`. One JPEG of that size would block the thread too long. */
export function decodeInStrips(
  imageProcessor: ImageProcessor,
  image: LoadedImage,
  outputWidth: number,
): Promise<RgbaImage> {
  return consumeImage(imageProcessor.transformImage(image, { outputWidth }), async (resized) => {
    const { width, height } = resized;
    const data = new Uint8Array(4 * width * height);
    const stripHeight = Math.ceil(STRIP_PIXEL_COUNT / width);
    for (let y = 0; y < height; y += stripHeight) {
      const crop = { x: 0, y, width, height: Math.min(stripHeight, height - y) };
      const strip = decodeJpeg(await renderJpeg(imageProcessor, resized, { crop }));
      data.set(strip.data, 4 * width * y);
    }
    return { width, height, data };
  });
}
