import { createQuadraticFitter, evaluateQuadratic } from "./quadraticSurface";

const XS = Float32Array.from({ length: 25 }, (_, index) => (index % 5) - 2);
const YS = Float32Array.from({ length: 25 }, (_, index) => Math.floor(index / 5) - 2);
const UNIT_WEIGHTS = new Float32Array(25).fill(1);
const QUADRATIC = [1, 2, 3, 4, 5, 6];
const VALUES = XS.map((x, index) => evaluateQuadratic(QUADRATIC, x, YS[index]));
const EXPECTED = QUADRATIC.map((coefficient) => expect.closeTo(coefficient, 2));

it("evaluates the terms in the order 1, x, y, x², xy, y²", () => {
  expect(evaluateQuadratic(QUADRATIC, 10, 100)).toBe(1 + 20 + 300 + 400 + 5000 + 60000);
});

it("recovers a quadratic from its samples", () => {
  expect(createQuadraticFitter(XS, YS, UNIT_WEIGHTS, 0)(VALUES)).toEqual(EXPECTED);
});

it("ignores a sample of weight 0", () => {
  const fitQuadratic = createQuadraticFitter(XS, YS, UNIT_WEIGHTS.with(7, 0), 0);

  expect(fitQuadratic(VALUES.with(7, 1000))).toEqual(EXPECTED);
});

it("fits a plane under a large curvature ridge", () => {
  const curvature = createQuadraticFitter(XS, YS, UNIT_WEIGHTS, 1e6)(VALUES).slice(3);

  expect(curvature).toEqual([0, 0, 0].map((value) => expect.closeTo(value, 2)));
});
