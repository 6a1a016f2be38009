import { buildTracedPhoto, mapLevels, shadeRegion } from "@tests/builders/skinPhotos";

import { preparePhoto } from "./preparePhoto";
import { getSkinContrast } from "./skinContrast";

const photo = buildTracedPhoto();

function getContrast(followUp) {
  return getSkinContrast(preparePhoto(photo), preparePhoto(followUp), [1, 0, 0, 0, 1, 0]);
}

it("undoes another camera's tone curve", () => {
  const { contrast } = getContrast(mapLevels(photo, (level) => 255 * (level / 255) ** 1.3));

  expect(contrast).toBeCloseTo(1 / 1.3, 1);
});

it.each([
  ["dimmer light", shadeRegion(photo, 0.8, () => true)],
  ["a darker spot", buildTracedPhoto({ darkening: 1 })],
  ["new hairs", shadeRegion(photo, 0.3, ([x]) => x % 0.2 < 0.008)],
])("stays at 1 for %s", (_, followUp) => {
  expect(getContrast(followUp).contrast).toBeCloseTo(1, 1);
});
