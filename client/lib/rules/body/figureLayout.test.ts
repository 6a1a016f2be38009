import fc from "fast-check";

import { convertToFramePoint, convertToPinPosition } from "./figureLayout";

it("centers the figure in a wide frame, with a margin", () => {
  expect(convertToFramePoint([0, 1], { width: 400, height: 440 })).toEqual([
    expect.closeTo(0.2625, 9),
    expect.closeTo(0.975, 9),
  ]);
});

it("converts a frame point back to its pin position", () => {
  const coordinate = fc.double({ min: 0, max: 1, noNaN: true });
  const side = fc.integer({ min: 100, max: 1000 });

  fc.assert(
    fc.property(coordinate, coordinate, fc.record({ width: side, height: side }), (x, y, frame) => {
      const position = convertToPinPosition(convertToFramePoint([x, y], frame), frame);

      expect(position).toEqual([expect.closeTo(x, 9), expect.closeTo(y, 9)]);
    }),
    { seed: 1 },
  );
});
