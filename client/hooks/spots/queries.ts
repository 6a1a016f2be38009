import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { type RecordMutation, RECORDS_KEY, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import { deleteSpot } from "@/lib/operations/spots/deleteSpot";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { type SpotChanges, updateSpot } from "@/lib/operations/spots/saveSpot";
import { getBodyRegion } from "@/lib/rules/body/bodyRegions";
import type { BodyPin } from "@/types/spot";
import type { SpotDetail, SpotOverview } from "@/types/spotViews";

/** Active and archived spots, oldest first. */
export function useSpotList(): UseQueryResult<SpotOverview[]> {
  const services = useServices();
  return useQuery({ queryKey: [RECORDS_KEY, "spots"], queryFn: () => listSpots(services) });
}

export function useSpotDetail(spotId: string): UseQueryResult<SpotDetail> {
  const services = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, "spots", spotId],
    queryFn: () => loadSpotDetail(services, spotId),
  });
}

export function useUpdateSpot(spotId: string): RecordMutation<SpotChanges> {
  return useRecordMutation((services, changes) => updateSpot(services, spotId, changes));
}

export function useDeleteSpot(): RecordMutation<string> {
  return useRecordMutation(deleteSpot);
}

/** Also sets the pin's area and side. */
export function useSetSpotPin(): RecordMutation<{ spotId: string; pin: BodyPin }> {
  return useRecordMutation((services, { spotId, pin }) =>
    updateSpot(services, spotId, { pin, ...getBodyRegion(pin) }),
  );
}
