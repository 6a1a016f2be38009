import { formatAreaChange, formatInterval, formatShortDate } from "./formats";

it.each([
  [24.4, "+24%"],
  [-12.6, "−13%"],
  [-0.4, "0%"],
  [null, "–"],
])("formats relativeAreaPct=%s as %s", (relativeAreaPct, expectedText) => {
  expect(formatAreaChange(relativeAreaPct)).toBe(expectedText);
});

it.each([
  [new Date(2027, 0, 1, 23), "Same day"],
  [new Date(2027, 0, 2), "1 day apart"],
  [new Date(2027, 1, 15), "45 days apart"],
  [new Date(2028, 2, 1), "14 months apart"],
])("formats the interval from 2027-01-01 to %s as %s", (later, expectedText) => {
  expect(formatInterval(new Date(2027, 0, 1), later)).toBe(expectedText);
});

it("includes the year in a short date of another year", () => {
  expect(formatShortDate(new Date(2026, 0, 8), new Date(2027, 0, 1))).toContain("2026");
});
