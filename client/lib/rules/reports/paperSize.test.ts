import { getPaperSize } from "./paperSize";

it.each([
  ["US", "letter"],
  ["CA", "letter"],
  ["GB", "a4"],
  [null, "a4"],
])("maps regionCode=%s to %s", (regionCode, expectedPaperSize) => {
  expect(getPaperSize(regionCode)).toBe(expectedPaperSize);
});
