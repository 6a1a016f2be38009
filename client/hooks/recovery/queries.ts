import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { type RecordMutation, RECORDS_KEY, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { remeasureOutdatedSpots } from "@/lib/operations/photos/remeasureSpots";
import {
  dismissDamagedItem,
  listDamagedItems,
  subscribeToRepairs,
} from "@/lib/operations/recovery/damagedItems";
import { deleteSetAsideData, listSetAsidePhotos } from "@/lib/operations/recovery/setAside";
import type { DamagedItem, DamagedRecord } from "@/types/recovery";

export function useDamagedItems(): UseQueryResult<DamagedItem[]> {
  const services = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, "damagedItems"],
    queryFn: () => listDamagedItems(services),
  });
}

export function useDismissDamagedItem(): RecordMutation<DamagedRecord> {
  return useRecordMutation(dismissDamagedItem);
}

const SET_ASIDE_KEY = ["setAsidePhotos"];

/** Outside the record queries, because it lists every stored file. */
export function useSetAsidePhotos(): UseQueryResult<string[]> {
  const services = useServices();
  return useQuery({
    queryKey: SET_ASIDE_KEY,
    queryFn: () => listSetAsidePhotos(services),
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
}

export function useDeleteSetAsideData(): RecordMutation<void> {
  return useRecordMutation(deleteSetAsideData, () => SET_ASIDE_KEY);
}

/** After a repair, shows the damage and recomputes the measurements that were lost. */
export function useRepairFollowUp(): void {
  const { mutate: startRemeasurement } = useRecordMutation(remeasureOutdatedSpots);

  useEffect(() => subscribeToRepairs(() => startRemeasurement()), [startRemeasurement]);
}
