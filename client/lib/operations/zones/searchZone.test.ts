import type { WideScene } from "@dev/syntheticSkin";
import { exportBackup, importBackup } from "@tests/builders/backup";
import { createOnboardedServices } from "@tests/setup/seedData";
import {
  getAddedMarkPosition,
  getLargestMarkPosition,
  MARKED_SCENE,
  seedZone,
  seedZonePhoto,
} from "@tests/setup/seedZones";
import { subDays } from "date-fns";

import { getPointDistance } from "@/lib/geometry/points";
import { listSpots } from "@/lib/operations/spots/listSpots";
import type { Point } from "@/types/geometry";

import { deleteZonePhoto } from "./deleteZone";
import { setMarkDismissed } from "./dismissMark";
import { loadZoneDetail } from "./loadZoneDetail";
import { loadUncomparedRects } from "./loadZoneMapping";
import { trackSpot } from "./locateSpot";
import { setZonePhotoDate } from "./saveZonePhoto";
import { searchZone } from "./searchZone";

const SPOT_VALUES = {
  label: "Upper back 1",
  bodyArea: "upperBack",
  side: "none",
  notes: "",
  reminderMonths: 3,
  pin: null,
};
const LATER_POSE = { poseSeed: 3 };

async function prepareZone(scenes = [{}, MARKED_SCENE]) {
  const services = await createOnboardedServices();
  const zone = await seedZone(services, { photos: scenes.map((scene) => ({ scene })) });
  return { services, ...zone, loadDetail: () => loadZoneDetail(services, zone.zoneId) };
}

async function prepareSearchedZone(scenes?: Partial<WideScene>[]) {
  const context = await prepareZone(scenes);
  await searchZone(context.services, context.zoneId);
  return { ...context, mark: (await context.loadDetail()).unansweredMarks[0] };
}

function expectSameSkin(point: Point, expectedPoint: Point) {
  expect(getPointDistance(point, expectedPoint)).toBeLessThan(0.015);
}

describe("searchZone", () => {
  it("leaves a cancelled photo pending, and finds its mark when it resumes", async () => {
    const { services, zoneId, loadDetail } = await prepareZone();
    const controller = new AbortController();

    await searchZone(services, zoneId, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect(await loadDetail()).toMatchObject({ isSearchPending: true, unansweredMarkCount: 0 });
    await searchZone(services, zoneId);

    expect(await loadDetail()).toMatchObject({ isSearchPending: false, unansweredMarkCount: 1 });
  });

  it("stores one result for two searches at once", async () => {
    const { services, zoneId, loadDetail } = await prepareZone();

    await Promise.all([searchZone(services, zoneId), searchZone(services, zoneId)]);

    expect((await loadDetail()).unansweredMarkCount).toBe(1);
  });

  it("compares a retake with the photo before an unaligned one", async () => {
    const { loadDetail, photoIds, mark } = await prepareSearchedZone([
      {},
      { seed: 9 },
      MARKED_SCENE,
    ]);

    const { photos } = await loadDetail();
    expect(photos.map(({ searchStatus }) => searchStatus)).toEqual([
      "first",
      "unaligned",
      "aligned",
    ]);
    expect(mark.earlierPhotoId).toBe(photoIds[0]);
  });

  it("finds a mark in a photo that a slow clock dates before the previous one", async () => {
    const { services, zoneId, loadDetail } = await prepareZone([{}]);
    services.clock.setNow(new Date(2020, 0, 1));

    await seedZonePhoto(services, zoneId, { scene: MARKED_SCENE });
    await searchZone(services, zoneId);

    expectSameSkin((await loadDetail()).unansweredMarks[0].position, getAddedMarkPosition());
  });

  it("searches the stored photo against an older import", async () => {
    const { services, zoneId, photoIds, loadDetail } = await prepareZone([MARKED_SCENE]);

    await seedZonePhoto(services, zoneId, {
      takenAt: new Date(2025, 0, 1),
      isDateFromClock: false,
    });
    await searchZone(services, zoneId);

    expect((await loadDetail()).unansweredMarks).toMatchObject([{ zonePhotoId: photoIds[0] }]);
  });

  it("reports a photo as unaligned when the earlier file is missing", async () => {
    const { services, zoneId, loadDetail } = await prepareZone();
    await services.fileStore.deleteFile((await loadDetail()).photos[0].filePath);

    await searchZone(services, zoneId);

    expect((await loadDetail()).latestPhoto.searchStatus).toBe("unaligned");
  });

  it("carries a tracked spot to the new photo", async () => {
    const { services, zoneId, photoIds } = await prepareZone();
    await trackSpot(services, SPOT_VALUES, {
      zoneId,
      zonePhotoId: photoIds[0],
      marker: getLargestMarkPosition(),
    });

    await searchZone(services, zoneId);

    const [{ location }] = await listSpots(services);
    expect(location.zonePhotoId).toBe(photoIds[1]);
    expectSameSkin(location.marker, getLargestMarkPosition(MARKED_SCENE));
  });
});

describe("an unanswered mark", () => {
  const THREE_SCENES = [{}, MARKED_SCENE, { ...MARKED_SCENE, ...LATER_POSE }];

  it("stays listed after a later photo, and shows on it", async () => {
    const { photoIds, mark } = await prepareSearchedZone(THREE_SCENES);

    expect(mark.points.map(({ zonePhotoId }) => zonePhotoId)).toEqual(photoIds.slice(1));
    expectSameSkin(mark.points[1].marker, getAddedMarkPosition(LATER_POSE));
  });

  it("stays listed when the earlier photo is deleted", async () => {
    const { services, photoIds, mark, loadDetail } = await prepareSearchedZone();

    await deleteZonePhoto(services, photoIds[0]);

    expect((await loadDetail()).unansweredMarks).toMatchObject([
      { id: mark.id, earlierPhotoId: null },
    ]);
  });

  it("is found on the next photo when its own is deleted", async () => {
    const { services, zoneId, photoIds, loadDetail } = await prepareSearchedZone(THREE_SCENES);

    await deleteZonePhoto(services, photoIds[1]);
    await searchZone(services, zoneId);

    expectSameSkin(
      (await loadDetail()).unansweredMarks[0].position,
      getAddedMarkPosition(LATER_POSE),
    );
  });

  it("stays listed when a new date reverses the photos", async () => {
    const { services, zoneId, photoIds, mark, loadDetail } = await prepareSearchedZone();

    await setZonePhotoDate(services, photoIds[1], new Date(2025, 0, 1));
    await searchZone(services, zoneId);

    expect((await loadDetail()).unansweredMarks).toMatchObject([{ id: mark.id }]);
  });
});

it("keeps a dismissal through a repeated search", async () => {
  const { services, zoneId, mark, loadDetail } = await prepareSearchedZone();
  await setMarkDismissed(services, mark.id, true);

  const takenAt = subDays(services.clock.getNow(), 45);
  await seedZonePhoto(services, zoneId, { scene: LATER_POSE, takenAt, isDateFromClock: false });
  await searchZone(services, zoneId);

  expect(await loadDetail()).toMatchObject({ unansweredMarkCount: 0, isSearchPending: false });
});

it("derives the compared skin of a restored photo again", async () => {
  const { services, zoneId, loadDetail } = await prepareSearchedZone();
  const expectedRects = await loadUncomparedRects(services, (await loadDetail()).latestPhoto);
  const restoredServices = await createOnboardedServices();
  await importBackup(restoredServices, await exportBackup(services));

  const { latestPhoto } = await loadZoneDetail(restoredServices, zoneId);

  expect(await loadUncomparedRects(restoredServices, latestPhoto)).toEqual(expectedRects);
});
