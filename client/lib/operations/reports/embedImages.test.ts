import { createTestServices } from "@tests/setup/createTestServices";
import { renderCachedSkin } from "@tests/setup/skinImages";
import { openPixels } from "@tests/setup/sharpImageProcessor";
import { range, sumBy } from "es-toolkit";
import sharp from "sharp";

import { embedImages } from "./embedImages";

const PATH = "photos/skin.jpg";

async function embedCopies(copyCount: number, sidePx: number, byteBudget?: number) {
  const services = createTestServices();
  const jpeg = await openPixels(renderCachedSkin({}, 512)).jpeg().toBuffer();
  await services.fileStore.writeFile(PATH, jpeg);
  const requests = range(copyCount).map(() => ({ path: PATH, sidePx }));
  return [...(await embedImages(services, requests, {}, byteBudget)).values()];
}

async function readWidth(uri: string) {
  return (await sharp(Buffer.from(uri.split(",")[1], "base64")).metadata()).width;
}

it("downscales an image to sidePx", async () => {
  const [uri] = await embedCopies(1, 200);

  expect(await readWidth(uri)).toBe(200);
});

it("does not enlarge an image", async () => {
  const [uri] = await embedCopies(1, 1600);

  expect(await readWidth(uri)).toBe(512);
});

it("shrinks the images until they fit byteBudget", async () => {
  const [fullSizeUri] = await embedCopies(1, 512);
  const byteBudget = 3 * fullSizeUri.length;

  const uris = await embedCopies(10, 512, byteBudget);

  expect(sumBy(uris, (uri) => uri.length)).toBeLessThanOrEqual(byteBudget);
});
