import { selectComparedPair } from "./comparedPair";

function getPairIds(baselineId, chosenIds) {
  const photos = ["a", "b", "c", "d"].map((id) => ({ id, isBaseline: id === baselineId }));
  const { earlier, later } = selectComparedPair(photos, chosenIds);
  return [earlier.id, later.id];
}

it("defaults to the baseline and the latest photo", () => {
  expect(getPairIds("b", [])).toEqual(["b", "d"]);
});

it("uses the earliest photo when the baseline is the latest", () => {
  expect(getPairIds("d", [])).toEqual(["a", "d"]);
});

it("puts the chosen photos in date order", () => {
  expect(getPairIds("a", ["c", "b"])).toEqual(["b", "c"]);
});

it("returns to the default when a chosen photo no longer exists", () => {
  expect(getPairIds("a", ["b", "deleted"])).toEqual(["a", "d"]);
});
