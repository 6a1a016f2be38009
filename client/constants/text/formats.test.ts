import {
  formatAreaChange,
  formatColorDifference,
  formatFraction,
  formatInterval,
  formatShortDate,
} from "./formats";

it.each([
  [24.4, "+24%"],
  [-12.6, "−12%"],
  [9.6, "+9%"],
  [19.999999999999996, "+19%"],
  [-0.4, "0%"],
  [null, "–"],
])("formats relativeAreaPct=%s as %s", (relativeAreaPct, expectedText) => {
  expect(formatAreaChange(relativeAreaPct)).toBe(expectedText);
});

it.each([
  ["2027-01-01", "Same day"],
  ["2027-01-02", "1 day apart"],
  ["2027-02-15", "45 days apart"],
  ["2028-03-01", "14 months apart"],
])("formats the interval from 2027-01-01 to %s as %s", (later, expectedText) => {
  expect(formatInterval("2027-01-01", later)).toBe(expectedText);
});

it("includes the year in a short date of another year", () => {
  expect(formatShortDate(new Date(2026, 0, 8), new Date(2027, 0, 1))).toContain("2026");
});

it("truncates a color difference below its threshold", () => {
  expect(formatColorDifference(4.99)).toBe("4.9");
});

it.each([
  [0.499, "49%"],
  [0.29, "29%"],
])("formats fraction=%d as %s", (fraction, expectedText) => {
  expect(formatFraction(fraction)).toBe(expectedText);
});
