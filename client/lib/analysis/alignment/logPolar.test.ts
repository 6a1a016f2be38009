import { createPlane } from "../image/plane";
import { ANGLE_COUNT, RAY_LENGTH, RING_COUNT, sampleLogPolar } from "./logPolar";

function sampleOnes([x, y]) {
  const plane = createPlane(64, 64);
  plane.data.fill(1);
  return sampleLogPolar(plane, [1, 0, x, 0, 1, y]);
}

it("weights a sample by its radius", () => {
  expect(sampleOnes([0.5, 0.5]).samples[0]).toBeCloseTo(0.14);
});

it("leaves samples outside the frame at zero", () => {
  expect(sampleOnes([0.5, 0.5]).samples[RING_COUNT - 1]).toBe(0);
});

it("pads each ray with zeros", () => {
  const padding = sampleOnes([0.1, 0.5]).samples.slice(RING_COUNT, RAY_LENGTH);

  expect(new Set(padding)).toEqual(new Set([0]));
});

it("sums the squared samples of a ring", () => {
  expect(sampleOnes([0.5, 0.5]).ringEnergies[0]).toBeCloseTo(ANGLE_COUNT * 0.14 ** 2);
});
