import sharp from "sharp";

import { decodeJpeg } from "./decodeJpeg";

it("decodes to RGBA in row-major order", async () => {
  const background = { r: 200, g: 100, b: 50 };
  const bytes = await sharp({ create: { width: 16, height: 8, channels: 3, background } })
    .jpeg()
    .toBuffer();

  const { width, height, data } = decodeJpeg(bytes);

  expect([width, height, data.length]).toEqual([16, 8, 16 * 8 * 4]);
  expect([...data.subarray(0, 4)]).toEqual(
    [200, 100, 50, 255].map((value) => expect.closeTo(value, -1)),
  );
});

it("throws for bytes that are not a JPEG", () => {
  expect(() => decodeJpeg(Uint8Array.of(1, 2, 3))).toThrow("SOI not found");
});
