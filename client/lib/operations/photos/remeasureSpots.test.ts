import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";

import { ALGORITHM_VERSION } from "@/lib/analysis/algorithmVersion";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";

import { dismissRemeasuredWarning, remeasureOutdatedSpots } from "./remeasureSpots";

const GROWN = { scene: { areaGrowthPct: 40 } };

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

afterEach(() => jest.restoreAllMocks());

async function seedOutdatedSpot(photos) {
  const spot = await seedSpot(services, { photos });
  await services.database.executeScript("UPDATE measurements SET algorithmVersion = 1");
  return spot;
}

async function listVersions() {
  const rows = await services.database.queryRows(
    "SELECT algorithmVersion FROM measurements JOIN photos ON id = photoId ORDER BY takenAt",
  );
  return rows.map(({ algorithmVersion }) => algorithmVersion);
}

/** Runs `action` once, when the remeasurement reads a file of `photoId`. */
function interceptRead(photoId, action) {
  const readFile = services.fileStore.readFile.bind(services.fileStore);
  const spy = jest.spyOn(services.fileStore, "readFile").mockImplementation(async (path) => {
    const bytes = await readFile(path);
    if (path.includes(photoId)) {
      spy.mockRestore();
      await action();
    }
    return bytes;
  });
}

it("starts with the most urgent spot", async () => {
  await seedOutdatedSpot([{}, {}]);
  const { photoIds } = await seedOutdatedSpot([{}, GROWN]);
  const readFile = jest.spyOn(services.fileStore, "readFile");

  await remeasureOutdatedSpots(services);

  expect(readFile.mock.calls[0][0]).toContain(photoIds[0]);
});

it("lets another write run while a photo is analyzed", async () => {
  const { photoIds } = await seedOutdatedSpot([{}, {}]);
  let versionsAtWrite;
  interceptRead(photoIds[1], () =>
    enqueueWrite(async () => (versionsAtWrite = await listVersions())),
  );

  await remeasureOutdatedSpots(services);

  expect(versionsAtWrite).toEqual([ALGORITHM_VERSION, 1]);
});

it("resumes with the photo at which it was interrupted", async () => {
  const { photoIds } = await seedOutdatedSpot([{}, {}, {}]);
  jest.spyOn(console, "warn").mockImplementation(() => {});
  interceptRead(photoIds[2], () => Promise.reject(new Error("interrupted")));
  await remeasureOutdatedSpots(services);
  expect(await listVersions()).toEqual([ALGORITHM_VERSION, ALGORITHM_VERSION, 1]);

  await remeasureOutdatedSpots(services);

  expect(await listVersions()).toEqual([ALGORITHM_VERSION, ALGORITHM_VERSION, ALGORITHM_VERSION]);
});

it("stores nothing for a spot that is deleted meanwhile", async () => {
  const { spotId, photoIds } = await seedOutdatedSpot([{}, {}]);
  interceptRead(photoIds[1], () => deleteSpot(services, spotId));

  await remeasureOutdatedSpots(services);

  expect(await listVersions()).toEqual([]);
});

it("records no notice for a warning that stands", async () => {
  const { spotId } = await seedOutdatedSpot([{}, GROWN]);

  await remeasureOutdatedSpots(services);

  expect(await loadSpotDetail(services, spotId)).toMatchObject({
    urgency: "elevated",
    spot: { remeasuredWarning: null },
  });
});

describe("a warning that the new method lowers", () => {
  let spotId;
  beforeEach(async () => {
    ({ spotId } = await seedOutdatedSpot([{}, {}]));
    await services.database.executeScript("UPDATE comparisons SET relativeAreaPct = 30");
    await remeasureOutdatedSpots(services);
  });

  it("is recorded with its level and date", async () => {
    const { spot, urgency, latestPhoto } = await loadSpotDetail(services, spotId);

    expect([urgency, spot.remeasuredWarning]).toEqual([
      "low",
      { level: "elevated", takenOn: latestPhoto.takenOn },
    ]);
  });

  it("is cleared when the user dismisses it", async () => {
    await dismissRemeasuredWarning(services, spotId);

    expect((await loadSpotDetail(services, spotId)).spot.remeasuredWarning).toBeNull();
  });
});
