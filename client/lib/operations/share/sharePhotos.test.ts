import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { addHours } from "date-fns";
import sharp from "sharp";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

import { deleteExpiredShares, sharePair, sharePhoto } from "./sharePhotos";

async function setUpPair() {
  const services = await createOnboardedServices();
  const { spotId } = await seedSpot(services, {
    photos: [{}, { scene: { frameWidthMm: 25, noiseSeed: 2 } }],
  });
  const [earlier, later] = (await loadSpotDetail(services, spotId)).photos;
  const pair = { label: "Arm", earlier, later, alignment: later.comparison.alignment };
  return { services, pair, photo: earlier };
}

async function listSharedPaths(services) {
  return (await services.fileStore.listFiles()).filter((path) => path.startsWith("shared/"));
}

function listCollageTexts(services) {
  return services.imageProcessor.collages[0].texts.map(({ text }) => text);
}

describe("sharePhoto", () => {
  it("shares a JPEG that is named after the label and the day", async () => {
    const { services, photo } = await setUpPair();

    await sharePhoto(services, photo, "Arm");

    expect(services.shareSheet.sharedFiles).toMatchObject([
      { kind: "jpeg", path: expect.stringMatching(/\/Arm 2027-01-10\.jpg$/) },
    ]);
  });

  it("drops the EXIF of the stored file", async () => {
    const { services, photo } = await setUpPair();
    const storedImage = sharp(await services.fileStore.readFile(photo.filePath));
    const taggedJpeg = await storedImage.withExif({ IFD0: { Make: "Phone" } }).toBuffer();
    await services.fileStore.writeFile(photo.filePath, taggedJpeg);

    await sharePhoto(services, photo, "Arm");

    expect((await sharp(services.shareSheet.sharedFiles[0].bytes).metadata()).exif).toBeUndefined();
  });

  it("rejects with fileMissing when the file is gone", async () => {
    const { services, photo } = await setUpPair();
    await services.fileStore.deleteFile(photo.filePath);

    await expect(sharePhoto(services, photo, "Arm")).rejects.toMatchObject({ code: "fileMissing" });
  });

  it("deletes the copy when the share sheet fails", async () => {
    const { services, photo } = await setUpPair();
    services.shareSheet.isFailing = true;

    await expect(sharePhoto(services, photo, "Arm")).rejects.toMatchObject({ code: "shareFailed" });
    expect(await listSharedPaths(services)).toEqual([]);
  });
});

describe("sharePair", () => {
  it("enlarges a photo from 25% farther away by 25%", async () => {
    const { services, pair } = await setUpPair();

    await sharePair(services, pair);

    const [earlierScale, laterScale] = services.imageProcessor.collages[0].photos.map(
      ({ matrix: [a, b] }) => Math.hypot(a, b),
    );
    expect(laterScale / earlierScale).toBeCloseTo(1.25, 1);
  });

  it("names the spot and dates both photos", async () => {
    const { services, pair } = await setUpPair();

    await sharePair(services, pair);

    expect(listCollageTexts(services)).toEqual([
      "Arm",
      "Same scale · 31 days apart",
      "Jan 10, 2027",
      "Feb 10, 2027",
    ]);
  });

  it("labels an unaligned pair Not to scale", async () => {
    const { services, pair } = await setUpPair();

    await sharePair(services, { ...pair, alignment: null });

    expect(listCollageTexts(services)).toContain("Not to scale · 31 days apart");
  });
});

describe("deleteExpiredShares", () => {
  it.each([
    [0, 1],
    [1, 0],
  ])("after %i hours leaves %i copies", async (hourCount, expectedCount) => {
    const { services, photo } = await setUpPair();
    await sharePhoto(services, photo, "Arm");
    services.clock.setNow(addHours(services.clock.getNow(), hourCount));

    await deleteExpiredShares(services);

    expect(await listSharedPaths(services)).toHaveLength(expectedCount);
  });
});
