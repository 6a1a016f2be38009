import { getAndroidRotation } from "./usePhoneRotation";

const PORTRAIT = { width: 3, height: 4 };
const LANDSCAPE = { width: 4, height: 3 };

it.each([
  [PORTRAIT, { x: 0, y: -9.8 }, 0],
  [PORTRAIT, { x: 0, y: 9.8 }, 180],
  [LANDSCAPE, { x: -9.8, y: 0 }, 90],
  [LANDSCAPE, { x: 9.8, y: 0 }, 270],
])("getAndroidRotation(%j, %j) returns %d", (picture, tilt, expectedRotation) => {
  expect(getAndroidRotation(picture, tilt)).toBe(expectedRotation);
});

it("follows the picture's shape where gravity points between two orientations", () => {
  expect(getAndroidRotation(PORTRAIT, { x: -7, y: -6.8 })).toBe(0);
});
