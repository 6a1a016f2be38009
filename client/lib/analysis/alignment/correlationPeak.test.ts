import { findCorrelationPeak } from "./correlationPeak";
import { ANGLE_COUNT, ANGLE_STEP, LOG_RADIUS_STEP, RAY_LENGTH, RING_COUNT } from "./logPolar";

const IMAGE = { ringEnergies: new Float64Array(RING_COUNT).fill(1) };

function findPeak(valuesByIndex) {
  const correlation = Object.assign(new Float64Array(ANGLE_COUNT * RAY_LENGTH), valuesByIndex);
  return findCorrelationPeak(correlation, IMAGE, IMAGE);
}

it("converts the peak's index to a rotation and a scale", () => {
  expect(findPeak({ [5 * RAY_LENGTH - 2]: 1 })).toMatchObject({
    rotationRadians: expect.closeTo(5 * ANGLE_STEP, 6),
    scale: expect.closeTo(Math.exp(-2 * LOG_RADIUS_STEP), 6),
  });
});

it("interpolates between two equal neighbors", () => {
  const { rotationRadians } = findPeak({ [5 * RAY_LENGTH]: 1, [6 * RAY_LENGTH]: 1 });

  expect(rotationRadians).toBeCloseTo(5.5 * ANGLE_STEP, 6);
});

it("scores 0 without any correlation", () => {
  expect(findPeak({}).zScore).toBe(0);
});
