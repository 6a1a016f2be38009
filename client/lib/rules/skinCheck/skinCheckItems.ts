import { sortBy } from "es-toolkit";

import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import type { ItemReference, SkinCheckItem, SkinCheckScope, StoredStep } from "@/types/skinCheck";
import { BODY_AREAS, type Spot } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";
import type { Zone, ZoneOverview } from "@/types/zone";

export function getItemKey({ kind, id }: ItemReference): string {
  return `${kind}:${id}`;
}

export function getStepOwner({ kind, id }: ItemReference): Pick<StoredStep, "spotId" | "zoneId"> {
  return kind === "spot" ? { spotId: id, zoneId: null } : { spotId: null, zoneId: id };
}

export function findStoredStep(steps: StoredStep[], item: ItemReference): StoredStep | undefined {
  const { spotId, zoneId } = getStepOwner(item);
  return steps.find((step) => step.spotId === spotId && step.zoneId === zoneId);
}

/** From head to foot. Within a body area: the zones, the pinned spots, and then the other spots. */
export function listSkinCheckItems(spots: SpotOverview[], zones: ZoneOverview[]): SkinCheckItem[] {
  const sortedSpots = sortBy(spots, [
    ({ spot }) => spot.pin?.position[1] ?? Infinity,
    ({ spot }) => spot.spotNumber,
  ]);
  const items: SkinCheckItem[] = [
    ...zones.map((overview) => ({ kind: "zone" as const, id: overview.zone.id, overview })),
    ...sortedSpots.map((overview) => ({ kind: "spot" as const, id: overview.spot.id, overview })),
  ];
  return sortBy(items, [(item) => BODY_AREAS.indexOf(getItemRecord(item).bodyArea)]);
}

export function getItemRecord(item: SkinCheckItem): Spot | Zone {
  return item.kind === "spot" ? item.overview.spot : item.overview.zone;
}

export function getItemName(item: SkinCheckItem): string {
  return item.kind === "spot" ? item.overview.spot.label : item.overview.zone.name;
}

/** Includes a spot that the free limit pauses, which the user can still look at. */
export function isItemTracked(item: SkinCheckItem): boolean {
  return item.kind === "zone" || SPOT_STATUS_RULES[item.overview.spot.status].hasReminder;
}

export function filterByScope(items: SkinCheckItem[], scope: SkinCheckScope): SkinCheckItem[] {
  return items.filter((item) => (scope === "all" ? isItemTracked(item) : item.overview.isOverdue));
}
