import { exportBackup, importBackup } from "@tests/builders/backup";
import { editStoredPhoto, seedImportedSpot } from "@tests/setup/photoOperations";
import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";

import { getCentroid, getEquivalentRadius } from "@/lib/geometry/polygon";
import { createRadialPolygon } from "@/lib/geometry/radialProfile";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import { listPhotoPaths } from "@/lib/operations/storage/files";
import { createCenteredCrop } from "@/lib/rules/review/crop";

import { chooseScale } from "./chooseScale";
import { deletePhoto } from "./deletePhoto";
import { loadEditablePhoto } from "./editPhoto";

const GROWN_SCENE = { areaGrowthPct: 30 };
const CROP = { center: [0, 0], fraction: 0.7, rotationDegrees: 90 };

function createRulerEdit(lengthMm) {
  const endpoints = [
    [-0.25, 0],
    [0.25, 0],
  ];
  return { scaleMark: { kind: "ruler", endpoints, lengthMm } };
}

function createTraceEdit(radius) {
  return {
    correction: { kind: "trace", contour: createRadialPolygon([0, 0], Array(48).fill(radius)) },
  };
}

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

async function loadPhotos(spotId) {
  return (await loadSpotDetail(services, spotId)).photos;
}

it("widens a crop again from the kept shot", async () => {
  const { spot, baseline } = await seedImportedSpot(services, [{ frameWidthMm: 45 }]);

  await editStoredPhoto(services, baseline.id, { crop: createCenteredCrop(1) });

  const [photo] = await loadPhotos(spot.id);
  const expectedAreaRatio = baseline.measurement.areaRatio * baseline.cropFraction ** 2;
  expect(baseline.cropFraction).toBeLessThan(0.6);
  expect(photo.measurement.areaRatio / expectedAreaRatio).toBeCloseTo(1, 0.5);
});

it("compares the follow-ups with a recropped baseline", async () => {
  const { spot, baseline } = await seedImportedSpot(services, [{}, GROWN_SCENE]);

  await editStoredPhoto(services, baseline.id, { crop: CROP });

  const [, { comparison }] = await loadPhotos(spot.id);
  expect(comparison.alignment.scale).toBeCloseTo(1 / CROP.fraction, 1);
  expect(comparison.relativeAreaPct).toBeCloseTo(30, -1);
});

it("leaves only the files that the edited photo references", async () => {
  const { spot, baseline } = await seedImportedSpot(services, [{}]);

  await editStoredPhoto(services, baseline.id, { crop: CROP });

  const [photo] = await loadPhotos(spot.id);
  expect((await services.fileStore.listFiles()).sort()).toEqual(listPhotoPaths(photo).sort());
});

it("keeps the files and the measurement when only the scale changes", async () => {
  const { spot, baseline } = await seedImportedSpot(services, [{}]);

  await editStoredPhoto(services, baseline.id, createRulerEdit(10));

  const { filePath, measurement } = baseline;
  expect(await loadPhotos(spot.id)).toMatchObject([{ filePath, measurement, frameWidthMm: 20 }]);
});

it("keeps a tapped neighbor through a crop that centers it", async () => {
  const scene = { neighborSpot: { centerMm: [5, 5], diameterMm: 3 } };
  const { spot, baseline } = await seedImportedSpot(services, [scene]);
  const correction = { kind: "tap", seedPoint: [0.25, 0.25], candidateIndex: 0 };
  await editStoredPhoto(services, baseline.id, { correction });
  const [tapped] = await loadPhotos(spot.id);

  await editStoredPhoto(services, baseline.id, {
    crop: { ...CROP, center: [0.25, 0.25], fraction: 0.5 },
  });

  const [{ measurement }] = await loadPhotos(spot.id);
  expect(measurement.areaRatio / tapped.measurement.areaRatio).toBeCloseTo(4, 0);
});

describe("a tap on a neighboring spot", () => {
  const scene = { neighborSpot: { centerMm: [-5, -4], diameterMm: 3 } };
  const correction = { kind: "tap", seedPoint: [-0.25, -0.2] };
  const NEIGHBOR_MATCHER = [expect.closeTo(0.25, 1), expect.closeTo(0.3, 1)];

  it.each([
    ["the baseline carries over to its follow-ups", 0],
    ["a follow-up is kept", 1],
  ])("in %s", async (_name, index) => {
    const { spot, photos } = await seedImportedSpot(services, [scene, { ...scene, noiseSeed: 2 }]);

    await editStoredPhoto(services, photos[index].id, { correction });

    const [, { measurement }] = await loadPhotos(spot.id);
    expect(getCentroid(measurement.contour)).toEqual(NEIGHBOR_MATCHER);
  });
});

it("makes an older photo the baseline once a trace makes it usable", async () => {
  const { spot, photos } = await seedImportedSpot(services, [{ hasSpot: false }, {}]);

  await editStoredPhoto(services, photos[0].id, createTraceEdit(0.15));

  expect(photos).toMatchObject([{ isBaseline: false }, { isBaseline: true }]);
  expect(await loadPhotos(spot.id)).toMatchObject([{ isBaseline: true }, { isBaseline: false }]);
});

it("rebuilds a lost square from the shot", async () => {
  const { spot, baseline } = await seedImportedSpot(services, [{}]);
  await services.fileStore.deleteFile(baseline.filePath);

  await editStoredPhoto(services, baseline.id, {});

  expect(await loadPhotos(spot.id)).toMatchObject([{ isFileMissing: false }]);
});

it("stores nothing when the user declines an outline that removes a warning", async () => {
  const { spot, photos } = await seedImportedSpot(services, [{}, GROWN_SCENE]);
  const radius = getEquivalentRadius(photos[0].measurement.contour);
  const confirmRevision = jest.fn().mockResolvedValue(false);

  const edit = editStoredPhoto(services, photos[1].id, createTraceEdit(radius), {
    confirmRevision,
  });

  await expect(edit).rejects.toMatchObject({ code: "cancelled" });
  expect(confirmRevision.mock.calls[0][0].loweredWarning.photoId).toBe(photos[1].id);
  expect(await loadPhotos(spot.id)).toEqual(photos);
});

it("can undo a crop after a backup and a restore", async () => {
  const { spot, baseline } = await seedImportedSpot(services, [{}]);
  await editStoredPhoto(services, baseline.id, { crop: CROP, ...createRulerEdit(10) });
  const backup = await exportBackup(services);
  services = await createOnboardedServices();
  await importBackup(services, backup);

  await editStoredPhoto(services, baseline.id, { crop: createCenteredCrop(1) });

  expect(await loadPhotos(spot.id)).toMatchObject([
    { frameWidthMm: 20, sourceHash: baseline.sourceHash },
  ]);
});

describe("a photo without a shot", () => {
  it("keeps its square as the shot, so that a crop can be undone", async () => {
    const { spotId, photoIds } = await seedSpot(services, { photos: [{ cropFraction: 0.5 }] });
    const [original] = await loadPhotos(spotId);

    await editStoredPhoto(services, photoIds[0], { crop: CROP });
    await editStoredPhoto(services, photoIds[0], { crop: createCenteredCrop(1) });

    const [photo] = await loadPhotos(spotId);
    expect(photo).toMatchObject({ shotPath: original.filePath, cropFraction: expect.closeTo(0.5) });
    expect(photo.measurement.areaRatio).toBeCloseTo(original.measurement.areaRatio, 2);
  });

  it("keeps its millimeters through a crop", async () => {
    const sizeReference = { frameWidthMm: 20, coin: null };
    const { spotId, photoIds } = await seedSpot(services, { photos: [{ sizeReference }] });

    await editStoredPhoto(services, photoIds[0], { crop: CROP });

    expect(await loadPhotos(spotId)).toMatchObject([{ frameWidthMm: expect.closeTo(14) }]);
  });

  it("recovers which coin was chosen", async () => {
    const sizeReference = { frameWidthMm: 24.26, coin: { center: [1.6, 0.5], radius: 0.5 } };
    const { photoIds } = await seedSpot(services, { photos: [{ sizeReference }] });

    const { edits } = await loadEditablePhoto(services, photoIds[0]);

    expect(edits.scaleMark.coinId).toBe("us-25c");
  });

  it("keeps its trace exactly when a scale is added", async () => {
    const correction = {
      kind: "trace",
      contour: createRadialPolygon([0.5, 0.5], Array(48).fill(0.2)),
    };
    const { spotId, photoIds } = await seedSpot(services, { photos: [{ correction }] });
    const [{ measurement }] = await loadPhotos(spotId);

    await editStoredPhoto(services, photoIds[0], createRulerEdit(10));

    expect(await loadPhotos(spotId)).toMatchObject([{ measurement }]);
  });
});

describe("scales", () => {
  const WIDTH_MATCHER = { frameWidthMm: expect.closeTo(20, 0) };

  it("follow the one that the user chooses", async () => {
    const { spot, photos } = await seedImportedSpot(services, [{}, { noiseSeed: 2 }]);
    await editStoredPhoto(services, photos[0].id, createRulerEdit(7));
    await editStoredPhoto(services, photos[1].id, createRulerEdit(10));

    await chooseScale(services, photos[1].id, CONFIRMING_CONTROL);

    expect(await loadPhotos(spot.id)).toMatchObject([WIDTH_MATCHER, WIDTH_MATCHER]);
  });

  it.each([0, 1])("outlive the deletion of photo %d, which held the only one", async (index) => {
    const photos = [{}, {}, {}];
    photos[index] = { sizeReference: { frameWidthMm: 20, coin: null } };
    const { spotId, photoIds } = await seedSpot(services, { photos });

    await deletePhoto(services, photoIds[index], CONFIRMING_CONTROL);

    expect(await loadPhotos(spotId)).toMatchObject([WIDTH_MATCHER, WIDTH_MATCHER]);
  });
});
