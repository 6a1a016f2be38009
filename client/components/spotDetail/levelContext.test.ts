import { formatLevelContext } from "./levelContext";

function buildPhoto(takenOn, values, dateAnomaly = null) {
  return { takenOn, dateAnomaly, values: { area: 0, size: null, ...values } };
}

const BASELINE = buildPhoto("2026-04-03", { area: null, size: 6.2 });

it.each([
  ["6.2 mm to 6.9 mm in 9 months.", buildPhoto("2027-01-02", { size: 6.9 })],
  ["6.2 mm across. 9 months after the baseline.", buildPhoto("2027-01-02", { size: 6.25 })],
  ["9 months after the baseline.", buildPhoto("2027-01-02", {})],
  ["6.2 mm to 6.9 mm.", buildPhoto("2020-01-02", { size: 6.9 }, "backdated")],
  ["6.2 mm across.", BASELINE],
  ["", buildPhoto("2027-01-02", { area: null })],
])("formats %j", (expectedText, latestPhoto) => {
  expect(formatLevelContext(BASELINE, latestPhoto)).toBe(expectedText);
});
