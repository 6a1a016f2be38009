import { addMinutes } from "date-fns";
import fc from "fast-check";

import { createSharePath, isRetainedSharePath } from "./sharePaths";

const NOW = new Date(2027, 2, 10, 12);

function getFileName(label: string): string {
  return createSharePath(label, "2027-01-02", NOW).split("/")[2];
}

it.each([
  ["Left shoulder", "Left shoulder 2027-01-02.jpg"],
  ["左肩", "左肩 2027-01-02.jpg"],
  ["../50% #1?", "50 1 2027-01-02.jpg"],
  ["...", "Photo 2027-01-02.jpg"],
])("names the file of label=%s", (label, expectedName) => {
  expect(getFileName(label)).toBe(expectedName);
});

it("keeps any label within one path segment", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary-ascii" }), (label) => {
      expect(createSharePath(label, "2027-01-02", NOW)).toMatch(/^shared\/\d+\/[^./\\]+\.jpg$/);
    }),
    { seed: 1 },
  );
});

it.each([
  [59, true],
  [60, false],
  [-60, false],
])("retains a copy after %i minutes: %s", (minuteCount, isRetained) => {
  const path = createSharePath("Arm", "2027-01-02", NOW);

  expect(isRetainedSharePath(path, addMinutes(NOW, minuteCount))).toBe(isRetained);
});
