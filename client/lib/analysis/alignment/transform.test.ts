import fc from "fast-check";

import { createAlignment, invertAlignment, transformPoint } from "./transform";

const coordinate = fc.double({ min: -1, max: 2, noNaN: true });
const point = fc.tuple(coordinate, coordinate);
const alignment = fc.record({
  scale: fc.double({ min: 0.5, max: 2, noNaN: true }),
  rotationRadians: fc.double({ min: -Math.PI, max: Math.PI, noNaN: true }),
  translation: point,
  isMirrored: fc.boolean(),
});

it("scales, rotates clockwise and then translates", () => {
  const quarterTurn = { scale: 2, rotationRadians: Math.PI / 2, translation: [1, 1] };

  expect(transformPoint(quarterTurn, [1, 0])).toEqual([expect.closeTo(1), expect.closeTo(3)]);
});

it("negates x before it rotates a mirrored point", () => {
  const mirrored = createAlignment(1, Math.PI / 2, [0, 0], [0, 0], true);

  expect(transformPoint(mirrored, [1, 0])).toEqual([expect.closeTo(0), expect.closeTo(-1)]);
});

it("creates an alignment that maps the source to the target", () => {
  const created = createAlignment(1.5, 0.7, [0.2, 0.3], [0.6, 0.4]);

  expect(transformPoint(created, [0.2, 0.3])).toEqual([expect.closeTo(0.6), expect.closeTo(0.4)]);
});

it("returns any point to its origin through the inverse", () => {
  fc.assert(
    fc.property(alignment, point, (forward, [x, y]) => {
      const result = transformPoint(invertAlignment(forward), transformPoint(forward, [x, y]));

      expect(result).toEqual([expect.closeTo(x, 9), expect.closeTo(y, 9)]);
    }),
    { seed: 1 },
  );
});
