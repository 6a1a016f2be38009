import { range } from "es-toolkit";

import { detectShapeChange } from "./detectShapeChange";

function hasShapeChange(getShift, mismatch = 0.05) {
  return detectShapeChange({
    shifts: range(48).map((ray) => getShift((2 * Math.PI * ray) / 48)),
    mismatch,
  });
}

it("detects five lobes", () => {
  expect(hasShapeChange((angle) => 0.1 * Math.cos(5 * angle))).toBe(true);
});

it("ignores even growth and a shift to one side", () => {
  expect(hasShapeChange((angle) => 0.3 + 0.2 * Math.sin(angle + 1))).toBe(false);
});

it("ignores the same lobes when the edges match poorly", () => {
  expect(hasShapeChange((angle) => 0.1 * Math.cos(5 * angle), 0.3)).toBe(false);
});
