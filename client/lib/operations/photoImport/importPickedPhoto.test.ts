import { editStoredPhoto, importFile, seedImportedSpot } from "@tests/setup/photoOperations";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { renderSkinJpeg } from "@tests/setup/skinImages";
import sharp from "sharp";

import { runTransaction } from "@/lib/database/connection";
import { upsertPhoto } from "@/lib/database/photos";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

const WIDE_SCENE = { frameWidthMm: 70, offset: [-0.1, 0] };
const WIDE_SIZE_PX = 1024;

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

describe("framing", () => {
  it.each([
    ["closer", { frameWidthMm: 24 }],
    ["off center", { frameWidthMm: 70, offset: [0.15, 0.05], noiseSeed: 2 }],
  ])("reads low for an unchanged spot that is %s", async (_name, scene) => {
    const { urgency } = await seedImportedSpot(services, [WIDE_SCENE, scene], WIDE_SIZE_PX);

    expect(urgency).toBe("low");
  });

  it("sizes the crop to the baseline's skin, and not to a grown spot", async () => {
    const scenes = [WIDE_SCENE, { ...WIDE_SCENE, areaGrowthPct: 80 }];

    const { photos } = await seedImportedSpot(services, scenes, WIDE_SIZE_PX);

    expect(photos[1].cropFraction).toBeCloseTo(photos[0].cropFraction, 1.5);
    expect(photos[1].values.area).toBeGreaterThan(65);
  });

  it("does not hide growth in a photo that cannot be aligned", async () => {
    const scene = { ...WIDE_SCENE, hasSkinFeatures: false };

    const { urgency } = await seedImportedSpot(services, [scene, { ...scene, areaGrowthPct: 80 }]);

    expect(urgency).toBe("elevated");
  });
});

it.each([0, 1.5])(
  "outlines the spot that was tapped in the baseline after a turn of %d",
  async (rotationRadians) => {
    const scene = { neighborSpot: { centerMm: [-5, -4], diameterMm: 3 } };
    const { spot, baseline } = await seedImportedSpot(services, [scene]);
    await editStoredPhoto(services, baseline.id, {
      correction: { kind: "tap", seedPoint: [-0.25, -0.2] },
    });

    await importFile(
      services,
      spot.id,
      await renderSkinJpeg({ ...scene, rotationRadians, noiseSeed: 2 }),
      0,
    );

    expect((await loadSpotDetail(services, spot.id)).urgency).toBe("low");
  },
);

it("compares with the first usable photo when the oldest is too dark", async () => {
  const scenes = [{ exposure: 0.08 }, {}, { areaGrowthPct: 30 }];

  expect(await seedImportedSpot(services, scenes)).toMatchObject({
    urgency: "elevated",
    uncountedPhotoCount: 1,
    spot: { isBaselineChosen: false },
  });
});

describe("duplicates", () => {
  it.each([0, null])("are refused when the age is %s", async (ageMonths) => {
    const { spot } = await seedImportedSpot(services, [{}]);

    const outcome = await importFile(services, spot.id, await renderSkinJpeg(), ageMonths);

    expect(outcome.kind).toBe("duplicate");
  });

  it("of a photo without a hash are refused", async () => {
    const { spot, baseline } = await seedImportedSpot(services, [{}]);
    await runTransaction(services.database, (transaction) =>
      upsertPhoto(transaction, { ...baseline, sourceHash: null }),
    );

    const outcome = await importFile(services, spot.id, await renderSkinJpeg(), 0);

    expect(outcome.kind).toBe("duplicate");
  });
});

it("stores nothing for a file without a date", async () => {
  const { spotId } = await seedSpot(services);

  const outcome = await importFile(services, spotId, await renderSkinJpeg(), null);

  expect(outcome.kind).toBe("needsDate");
  expect(await services.fileStore.listFiles()).toEqual([]);
});

it("keeps a shot of at most 3072 px", async () => {
  const { spotId } = await seedSpot(services);
  const bytes = await sharp(await renderSkinJpeg())
    .resize(3000, 4000)
    .jpeg()
    .toBuffer();

  await importFile(services, spotId, bytes, 0);

  const { baseline } = await loadSpotDetail(services, spotId);
  const shot = sharp(await services.fileStore.readFile(baseline.shotPath));
  expect(await shot.metadata()).toMatchObject({ width: 2304, height: 3072 });
});

it("releases every image", async () => {
  await seedImportedSpot(services, [{}, { noiseSeed: 2 }, {}]);

  expect(services.imageProcessor.getUnreleasedImageCount()).toBe(0);
});
