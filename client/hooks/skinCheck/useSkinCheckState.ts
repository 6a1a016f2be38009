import type { UseQueryResult } from "@tanstack/react-query";

import { useSpotList } from "@/hooks/spots/queries";
import { useZoneList } from "@/hooks/zones/queries";
import { listSkinCheckItems } from "@/lib/rules/skinCheck/skinCheckItems";
import { getSkinCheckProgress } from "@/lib/rules/skinCheck/skinCheckProgress";
import type { SkinCheckItem, SkinCheckProgress } from "@/types/skinCheck";

import { useSkinCheckRecords } from "./queries";

export interface SkinCheckState {
  /** Every spot and zone, from head to foot. */
  items: SkinCheckItem[];
  /** Null without a check in progress. */
  progress: SkinCheckProgress | null;
}

type SkinCheckStateResult =
  | { state: SkinCheckState; blockingQuery?: undefined }
  /** `blockingQuery` is still loading, or has failed. */
  | { state?: undefined; blockingQuery: UseQueryResult };

export function useSkinCheckState(): SkinCheckStateResult {
  const spots = useSpotList();
  const zones = useZoneList();
  const records = useSkinCheckRecords();
  if (spots.data === undefined) return { blockingQuery: spots };
  if (zones.data === undefined) return { blockingQuery: zones };
  if (records.data === undefined) return { blockingQuery: records };

  const items = listSkinCheckItems(spots.data, zones.data);
  return { state: { items, progress: records.data && getSkinCheckProgress(records.data, items) } };
}
