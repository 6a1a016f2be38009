import { getDefaultPhotoIds, getIncludedPhotoIds, isReportTooLarge } from "./reportPhotos";

const KEY_IDS = {
  earliestId: "baseline",
  baselineId: "baseline",
  latestUsableId: "latest",
  warningId: null,
};

it("selects a single photo once by default", () => {
  expect(getDefaultPhotoIds({ ...KEY_IDS, latestUsableId: "baseline" })).toEqual(["baseline"]);
});

it("selects the photo behind a warning by default", () => {
  expect(getDefaultPhotoIds({ ...KEY_IDS, warningId: "warning" })).toEqual([
    "baseline",
    "warning",
    "latest",
  ]);
});

it("includes nothing for a spot without photos", () => {
  expect(
    getIncludedPhotoIds(
      { earliestId: null, baselineId: null, latestUsableId: null, warningId: null },
      [],
      true,
    ),
  ).toEqual([]);
});

it("includes only the chosen photos in a complete report", () => {
  expect(getIncludedPhotoIds(KEY_IDS, ["middle"], false)).toEqual(["middle"]);
});

it("includes the baseline and the latest in a summary-only report", () => {
  expect(getIncludedPhotoIds(KEY_IDS, ["middle"], true)).toEqual(["baseline", "latest"]);
});

it.each([true, false])(
  "adds a photo that precedes the baseline for isSummaryOnly=%s",
  (isSummaryOnly) => {
    expect(
      getIncludedPhotoIds({ ...KEY_IDS, earliestId: "earliest" }, [], isSummaryOnly),
    ).toContain("earliest");
  },
);

it.each([
  [200, false],
  [201, true],
])("for %i photos isReportTooLarge is %s", (photoCount, expected) => {
  expect(isReportTooLarge(photoCount)).toBe(expected);
});
