import { getPhotoPair } from "./photoPair";

const PHOTOS = [{ id: "a" }, { id: "b" }, { id: "c" }];

it.each([
  [{}, "bc"],
  [{ laterPhotoId: "b" }, "ab"],
  [{ laterPhotoId: "a" }, "ab"],
  [{ earlierPhotoId: "c", laterPhotoId: "a" }, "ac"],
  [{ earlierPhotoId: "deleted", laterPhotoId: "deleted" }, "bc"],
])("pairs the choice %j as %s", (choice, expectedIds) => {
  const { earlier, later } = getPhotoPair(PHOTOS, choice);

  expect(earlier.id + later.id).toBe(expectedIds);
});

it("returns null for one photo", () => {
  expect(getPhotoPair([PHOTOS[0]], {})).toBeNull();
});
