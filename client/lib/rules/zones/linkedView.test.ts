import fc from "fast-check";

import { getPointDistance, translatePoint } from "@/lib/geometry/points";
import type { Point } from "@/types/geometry";

import { fitViewLink, getLinkOffset } from "./linkedView";

const ASPECT_RATIOS = { earlier: 4 / 3, later: 3 / 4 };

/** A rotation, a change of distance and a bend, as fractions of each photo. */
function mapBentPoint([x, y]: Point): Point {
  return [0.1 + 0.5 * x + 0.1 * y + 0.03 * Math.sin(4 * y), 0.05 - 0.1 * x + 0.9 * y];
}

it("puts the same skin of both photos at the center of the view", () => {
  const link = fitViewLink(mapBentPoint, ASPECT_RATIOS);
  const fraction = fc.double({ min: 0.05, max: 0.95, noNaN: true });
  fc.assert(
    fc.property(fraction, fraction, (laterX, laterY) => {
      const viewCenter: Point = [laterX - 0.5, (laterY - 0.5) / ASPECT_RATIOS.later];
      const [earlierX, earlierY] = mapBentPoint([laterX, laterY]);
      const [x, y] = [earlierX - 0.5, (earlierY - 0.5) / ASPECT_RATIOS.earlier];
      const [cosine, sine] = [Math.cos(link.rotationRadians), Math.sin(link.rotationRadians)];
      const turnedPoint: Point = [
        link.scale * (cosine * x - sine * y),
        link.scale * (sine * x + cosine * y),
      ];

      const drawnPoint = translatePoint(turnedPoint, getLinkOffset(link, viewCenter));

      expect(getPointDistance(drawnPoint, viewCenter)).toBeLessThan(0.01);
    }),
    { seed: 1 },
  );
});

it("returns null when no skin was compared", () => {
  expect(fitViewLink(() => null, ASPECT_RATIOS)).toBeNull();
});
