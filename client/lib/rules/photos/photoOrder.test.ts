import { getDateAnomaly, sortPhotos } from "./photoOrder";

const NOW = new Date(2027, 2, 10);

function buildDatedPhoto(id, year, conflictingPhotoId = null) {
  return { id, takenAt: new Date(year, 0, 1), takenOn: `${year}-01-01`, conflictingPhotoId };
}

function getSortedIds(photos) {
  return sortPhotos(photos).map(({ id }) => id);
}

it("sorts a backdated photo after the photo that it conflicts with", () => {
  const photos = [
    buildDatedPhoto("backdated", 2020, "baseline"),
    buildDatedPhoto("later", 2027),
    buildDatedPhoto("baseline", 2026),
  ];

  expect(getSortedIds(photos)).toEqual(["baseline", "backdated", "later"]);
});

it("sorts by date once the conflicting photo is no longer dated later", () => {
  const photos = [
    buildDatedPhoto("second", 2027, "corrected"),
    buildDatedPhoto("corrected", 2025),
    buildDatedPhoto("first", 2026),
  ];

  expect(getSortedIds(photos)).toEqual(["corrected", "first", "second"]);
});

it("marks only the future photo of a conflicting pair", () => {
  const photos = [buildDatedPhoto("future", 2029), buildDatedPhoto("current", 2027, "future")];

  expect(photos.map((photo) => getDateAnomaly(photo, photos, NOW))).toEqual(["future", null]);
});

it("marks a photo that is dated before a past photo that was saved earlier", () => {
  const photos = [
    buildDatedPhoto("baseline", 2026),
    buildDatedPhoto("backdated", 2020, "baseline"),
  ];

  expect(photos.map((photo) => getDateAnomaly(photo, photos, NOW))).toEqual([null, "backdated"]);
});
