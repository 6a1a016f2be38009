import type { Point } from "@/types/geometry";

/** Distance from `center` to the outermost crossing of `contour` on each of `rayCount` rays. */
export function getRadialProfile(contour: Point[], center: Point, rayCount: number): number[] {
  const radii = new Array<number>(rayCount).fill(0);
  const angleStep = (2 * Math.PI) / rayCount;
  contour.forEach((point, index) => {
    const next = contour[(index + 1) % contour.length];
    const startX = point[0] - center[0];
    const startY = point[1] - center[1];
    const edgeX = next[0] - point[0];
    const edgeY = next[1] - point[1];
    const cross = startX * edgeY - startY * edgeX;
    // Only a clockwise edge can be the outermost crossing of a clockwise contour.
    if (cross <= 0) return;
    const startAngle = Math.atan2(startY, startX);
    let endAngle = Math.atan2(next[1] - center[1], next[0] - center[0]);
    if (endAngle < startAngle - Math.PI / 2) endAngle += 2 * Math.PI;
    // The tolerance keeps a ray through a vertex from falling between its two edges.
    for (let ray = Math.ceil(startAngle / angleStep - 1e-9); ray * angleStep <= endAngle; ray++) {
      const angle = ray * angleStep;
      const radius = cross / (Math.cos(angle) * edgeY - Math.sin(angle) * edgeX);
      const rayIndex = (ray + rayCount) % rayCount;
      if (radius > radii[rayIndex]) radii[rayIndex] = radius;
    }
  });
  return radii;
}

/** The clockwise polygon with one vertex at each of `radii`, at equal angles about `center`. */
export function createRadialPolygon(center: Point, radii: number[]): Point[] {
  return radii.map((radius, ray) => {
    const angle = (2 * Math.PI * ray) / radii.length;
    return [center[0] + radius * Math.cos(angle), center[1] + radius * Math.sin(angle)];
  });
}
