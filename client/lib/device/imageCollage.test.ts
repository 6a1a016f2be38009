import { decode } from "jpeg-js";
import sharp from "sharp";

import type { AffineMatrix, Collage } from "@/types/services";

import { renderCollage } from "./imageCollage";

jest.mock("@expo-google-fonts/montserrat/600SemiBold", () => ({
  Montserrat_600SemiBold: Uint8Array.from(
    jest
      .requireActual("node:fs")
      .readFileSync(
        "node_modules/@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf",
      ),
  ),
}));

const BLANK: Collage = { width: 96, height: 64, backgroundColor: "white", photos: [], texts: [] };
const FRAME = { x: 32, y: 0, width: 64, height: 64 };

/** Black in its left half, and gray in its right half. */
async function createHalvedJpeg(): Promise<Uint8Array> {
  const pixels = Uint8Array.from({ length: 32 * 32 }, (_, index) => (index % 32 < 16 ? 0 : 128));
  const image = sharp(pixels, { raw: { width: 32, height: 32, channels: 1 } });
  return Uint8Array.from(
    await image
      .withExif({ IFD0: { Make: "Phone" } })
      .jpeg()
      .toBuffer(),
  );
}

async function renderPhoto(matrix: AffineMatrix): Promise<Uint8Array> {
  const photos = [{ jpeg: await createHalvedJpeg(), frame: FRAME, matrix }];
  return renderCollage({ ...BLANK, photos });
}

function getGray(jpeg: Uint8Array, x: number, y: number): number {
  return decode(jpeg).data[(y * BLANK.width + x) * 4];
}

it("turns a photo clockwise by its matrix", async () => {
  const jpeg = await renderPhoto([0, 1, -1, 0, 1, 0]);

  expect([getGray(jpeg, 64, 8), getGray(jpeg, 64, 56)]).toEqual([0, 128]);
});

it("clips an enlarged photo to its frame", async () => {
  const jpeg = await renderPhoto([3, 0, 0, 3, -1, -1]);

  expect(getGray(jpeg, 16, 32)).toBe(255);
});

it("writes no EXIF", async () => {
  const { exif } = await sharp(await renderPhoto([1, 0, 0, 1, 0, 0])).metadata();

  expect(exif).toBeUndefined();
});

it("draws text", async () => {
  const box = { x: 0, y: 0, width: 96 };
  const texts = [{ text: "Jan", box, fontSize: 40, color: "black", align: "left" as const }];

  const { data } = decode(await renderCollage({ ...BLANK, texts }));

  expect(data.filter((value) => value < 64).length).toBeGreaterThan(500);
});

it("rejects with imageUnreadable for bytes that are not an image", async () => {
  const matrix: AffineMatrix = [1, 0, 0, 1, 0, 0];
  const photos = [{ jpeg: Uint8Array.of(1, 2, 3), frame: FRAME, matrix }];

  await expect(renderCollage({ ...BLANK, photos })).rejects.toMatchObject({
    code: "imageUnreadable",
  });
});
