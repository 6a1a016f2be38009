import { createImageRef, manipulator, resetManipulator } from "@tests/device/fakeImageManipulator";
import { Image as ExpoImage } from "expo-image";
import { Image } from "react-native";

import { createImageProcessor } from "./imageProcessor";

jest.mock("expo-image-manipulator", () => jest.requireActual("@tests/device/fakeImageManipulator"));
jest.mock("expo-image", () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock("./flattenTransparency", () => ({
  flattenTransparency: (pngBase64: string) => `data:flattened-${pngBase64}`,
}));

const URI = "file:///cache/ImagePicker/a";
const SAVED_URI = "file:///cache/ImageManipulator/b";
const uriFiles = { getMimeType: jest.fn(), deleteFile: jest.fn() };
const imageProcessor = createImageProcessor(uriFiles);

function setSourceImage(width: number, height: number, mimeType = "image/jpeg") {
  manipulator.sizesByUri.set(URI, { width, height }).set("data:", { width, height });
  uriFiles.getMimeType.mockResolvedValue(mimeType);
  jest.spyOn(Image, "getSize").mockImplementation(async (_uri, onSize) => onSize(width, height));
}

beforeEach(() => {
  jest.clearAllMocks();
  resetManipulator();
  setSourceImage(4032, 3024);
  manipulator.saveAsync.mockResolvedValue({ uri: SAVED_URI, base64: "AQID" });
  jest
    .mocked(ExpoImage.loadAsync)
    .mockImplementation(async () => createImageRef({ width: 4096, height: 3072 }) as never);
});

describe("loadImage", () => {
  it("decodes a 12-megapixel JPEG at full size", async () => {
    expect(await imageProcessor.loadImage(URI)).toMatchObject({ width: 4032, height: 3024 });
  });

  it("keeps a 12-megapixel JPEG out of the disk cache of expo-image", async () => {
    await imageProcessor.loadImage(URI);

    expect(ExpoImage.loadAsync).not.toHaveBeenCalled();
  });

  it("subsamples a 200-megapixel image instead of decoding it at full size", async () => {
    setSourceImage(16320, 12240);

    await imageProcessor.loadImage(URI);

    expect(ExpoImage.loadAsync).toHaveBeenCalledWith(
      { uri: URI },
      { maxWidth: 4096, maxHeight: 4096 },
    );
    expect(manipulator.decodedUris).toEqual([]);
  });

  it("clears the disk cache of expo-image after subsampling", async () => {
    setSourceImage(16320, 12240);

    await imageProcessor.loadImage(URI);

    expect(ExpoImage.clearDiskCache).toHaveBeenCalledTimes(1);
  });

  it.each(["image/png", "image/webp", "image/gif"])("flattens %s", async (mimeType) => {
    setSourceImage(800, 600, mimeType);

    await imageProcessor.loadImage(URI);

    expect(manipulator.decodedUris.at(-1)).toBe("data:flattened-AQID");
  });

  it.each([
    [800, "image/jpeg"],
    [800, "image/png"],
    [9000, "image/png"],
  ])("holds no native memory after releaseMemory for a %i px %s", async (side, mimeType) => {
    setSourceImage(side, side, mimeType);

    (await imageProcessor.loadImage(URI)).releaseMemory();

    expect(manipulator.liveObjects.size).toBe(0);
  });

  it("rejects with imageUnreadable when the header cannot be read", async () => {
    jest
      .spyOn(Image, "getSize")
      .mockImplementation(async (_uri, _onSize, onError) => onError?.("error"));

    await expect(imageProcessor.loadImage(URI)).rejects.toMatchObject({ code: "imageUnreadable" });
  });

  it("rejects with imageUnreadable when the pixels cannot be decoded", async () => {
    manipulator.sizesByUri.clear();

    await expect(imageProcessor.loadImage(URI)).rejects.toMatchObject({ code: "imageUnreadable" });
  });

  it("rejects with storageFull when flattening needs space that the disk lacks", async () => {
    setSourceImage(800, 600, "image/png");
    manipulator.saveAsync.mockRejectedValue(new Error("ENOSPC"));

    await expect(imageProcessor.loadImage(URI)).rejects.toMatchObject({ code: "storageFull" });
  });
});

it("leaves the input of transformImage usable", async () => {
  const image = await imageProcessor.loadImage(URI);
  (await imageProcessor.transformImage(image, { outputWidth: 96 })).releaseMemory();

  const rotatedImage = await imageProcessor.transformImage(image, { rotationDegrees: 90 });

  expect(rotatedImage).toMatchObject({ width: 3024, height: 4032 });
});

describe("encodeJpeg", () => {
  it("returns the bytes encoded at the given quality", async () => {
    const bytes = await imageProcessor.encodeJpeg(await imageProcessor.loadImage(URI), 0.9);

    expect(manipulator.saveAsync).toHaveBeenCalledWith({
      format: "jpeg",
      compress: 0.9,
      base64: true,
    });
    expect(bytes).toEqual(Uint8Array.of(1, 2, 3));
  });

  it("deletes the cache file", async () => {
    await imageProcessor.encodeJpeg(await imageProcessor.loadImage(URI), 0.9);

    expect(uriFiles.deleteFile).toHaveBeenCalledWith(SAVED_URI);
  });

  it("rejects with storageFull and keeps the image in memory", async () => {
    const image = await imageProcessor.loadImage(URI);
    manipulator.saveAsync.mockRejectedValue(new Error("there isn’t enough space"));

    await expect(imageProcessor.encodeJpeg(image, 0.9)).rejects.toMatchObject({
      code: "storageFull",
    });
    expect([...manipulator.liveObjects]).toEqual([image.source]);
  });
});
