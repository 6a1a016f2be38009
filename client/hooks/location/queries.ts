import { type RecordMutation, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { updateSpot } from "@/lib/operations/spots/saveSpot";
import { getBodyRegion } from "@/lib/rules/body/bodyRegions";
import type { BodyPin } from "@/types/spot";

/** Also sets the body area and side, so that they agree with the pin. */
export function useSetSpotPin(): RecordMutation<{ spotId: string; pin: BodyPin }> {
  return useRecordMutation((services, { spotId, pin }) =>
    updateSpot(services, spotId, { pin, ...getBodyRegion(pin) }),
  );
}
