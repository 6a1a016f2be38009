import { getSearchCandidates } from "./markSearch";

it.each([
  [
    ["first", "aligned"],
    [1, 0],
  ],
  [
    ["first", "unaligned"],
    [0, 1],
  ],
  [
    ["first", "aligned", "unaligned", "unaligned", "pending"],
    [1, 4, 3],
  ],
])("after photos with statuses %j, tries the indexes %j", (statuses, expectedIndexes) => {
  const photos = statuses.map((searchStatus, index) => ({ searchStatus, index }));

  expect(getSearchCandidates(photos).map(({ index }) => index)).toEqual(expectedIndexes);
});
