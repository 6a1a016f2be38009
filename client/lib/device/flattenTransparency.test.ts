import { decode } from "jpeg-js";
import sharp from "sharp";

import { flattenTransparency } from "./flattenTransparency";

async function getFlattenedColor(background: { r: number; g: number; b: number; alpha: number }) {
  const png = await sharp({ create: { width: 8, height: 8, channels: 4, background } })
    .png()
    .toBuffer();
  const [, jpegBase64] = flattenTransparency(png.toString("base64")).split(",");
  return [...decode(Buffer.from(jpegBase64, "base64")).data.subarray(0, 3)];
}

it("turns a transparent pixel white", async () => {
  expect(await getFlattenedColor({ r: 0, g: 0, b: 0, alpha: 0 })).toEqual([255, 255, 255]);
});

it("keeps the color of an opaque pixel within JPEG rounding", async () => {
  const expectedColor = [120, 80, 60].map((value) => expect.closeTo(value, -0.5));

  expect(await getFlattenedColor({ r: 120, g: 80, b: 60, alpha: 1 })).toEqual(expectedColor);
});

it("throws for bytes that are not an image", () => {
  expect(() => flattenTransparency("AQID")).toThrow("could not decode");
});
