import { BODY_VIEW_BOX } from "@/constants/bodyFigure";
import { getPointDistance } from "@/lib/geometry/points";
import { sortByUrgency } from "@/lib/rules/attention/urgency";
import type { Point } from "@/types/geometry";
import type { BodyView } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

export interface PinnedSpot extends SpotOverview {
  /** Where the marker is drawn. */
  position: Point;
}

/** Never empty. The first spot is the most urgent, and represents the others on the map. */
export type PinCluster = PinnedSpot[];

export function selectPinnedSpots(overviews: SpotOverview[], view: BodyView): PinnedSpot[] {
  return overviews.flatMap((overview) => {
    const { pin } = overview.spot;
    return pin?.view === view ? [{ ...overview, position: pin.position }] : [];
  });
}

/** The view that holds the most urgent pin. */
export function getInitialView(overviews: SpotOverview[]): BodyView {
  return sortByUrgency(overviews).find(({ spot }) => spot.pin !== null)?.spot.pin?.view ?? "front";
}

/**
 * Groups `spots` so that the first spots of any two clusters are at least `minDistance` view box
 * units apart. A spot is never hidden behind a less urgent one.
 */
export function clusterPins(spots: PinnedSpot[], minDistance: number): PinCluster[] {
  const clusters: PinCluster[] = [];
  for (const spot of sortByUrgency(spots)) {
    const cluster = findNearestItem(
      clusters,
      ([first]) => first.position,
      spot.position,
      minDistance,
    );
    if (cluster === undefined) clusters.push([spot]);
    else cluster.push(spot);
  }
  return clusters;
}

/** Returns undefined when no item is closer to `target` than `maxDistance` view box units. */
export function findNearestItem<Item>(
  items: Item[],
  getPosition: (item: Item) => Point,
  target: Point,
  maxDistance: number,
): Item | undefined {
  let nearestItem: Item | undefined;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = getPinDistance(getPosition(item), target);
    if (distance < nearestDistance) {
      nearestItem = item;
      nearestDistance = distance;
    }
  }
  return nearestItem;
}

/** In view box units. */
export function getPinDistance(first: Point, second: Point): number {
  const { width, height } = BODY_VIEW_BOX;
  return getPointDistance(
    [first[0] * width, first[1] * height],
    [second[0] * width, second[1] * height],
  );
}
