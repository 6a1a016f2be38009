import { CONFIRMING_CONTROL } from "@tests/setup/revisionControl";
import { createOnboardedServices, seedPhoto, seedSpot } from "@tests/setup/seedData";

import { ALGORITHM_VERSION } from "@/lib/analysis/algorithmVersion";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

import { remeasureOutdatedSpots } from "./remeasureSpots";
import { setBaseline } from "./setBaseline";

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

function storeOutdatedMeasurements() {
  return services.database.executeScript(
    "UPDATE measurements SET algorithmVersion = 0, areaRatio = 0.5",
  );
}

describe("setBaseline", () => {
  const photos = [{ scene: { areaGrowthPct: -30 } }, {}, {}];

  it("stops counting the change before the new baseline", async () => {
    const { spotId, photoIds } = await seedSpot(services, { photos });

    await setBaseline(services, photoIds[1], CONFIRMING_CONTROL);

    expect(await loadSpotDetail(services, spotId)).toMatchObject({
      uncountedPhotoCount: 1,
      assessment: { attention: { level: "low" } },
    });
  });

  it("reports progress before each follow-up", async () => {
    const { photoIds } = await seedSpot(services, { photos });
    const onProgress = jest.fn();

    await setBaseline(services, photoIds[1], { ...CONFIRMING_CONTROL, onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      { completedCount: 0, totalCount: 2 },
      { completedCount: 1, totalCount: 2 },
    ]);
  });
});

describe("a new algorithmVersion", () => {
  it("remeasures the spot before a follow-up is compared", async () => {
    const { spotId } = await seedSpot(services, { photos: [{}] });
    await storeOutdatedMeasurements();

    await seedPhoto(services, spotId);

    const { latestPhoto } = await loadSpotDetail(services, spotId);
    expect(latestPhoto.comparison.relativeAreaPct).toBeCloseTo(0, 0);
  });

  it("keeps a traced contour", async () => {
    const contour = [
      [0.3, 0.3],
      [0.7, 0.3],
      [0.7, 0.7],
      [0.3, 0.7],
    ];
    const photos = [{ correction: { kind: "trace", contour } }];
    const { spotId } = await seedSpot(services, { photos });
    const { measurement } = (await loadSpotDetail(services, spotId)).baseline;
    await storeOutdatedMeasurements();

    await remeasureOutdatedSpots(services);

    expect((await loadSpotDetail(services, spotId)).baseline.measurement).toMatchObject({
      contour: measurement.contour,
      isTraced: true,
      algorithmVersion: ALGORITHM_VERSION,
    });
  });

  it("keeps the tapped spot selected", async () => {
    const scene = { neighborSpot: { centerMm: [6, 4], diameterMm: 3 } };
    const photos = [{ scene, correction: { kind: "tap", seedPoint: [0.8, 0.7] } }];
    const { spotId } = await seedSpot(services, { photos });
    const { measurement } = (await loadSpotDetail(services, spotId)).baseline;
    await storeOutdatedMeasurements();

    await remeasureOutdatedSpots(services);

    expect((await loadSpotDetail(services, spotId)).baseline.measurement).toEqual(measurement);
  });
});
