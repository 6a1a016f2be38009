import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { useToast } from "@/hooks/ui/useToast";
import type { SpotStatus } from "@/types/spot";

import { useUpdateSpot } from "./queries";

/** Only a clinician visit sets or ends the status "removed". */
type ChosenStatus = Exclude<SpotStatus, "removed">;

const STATUS_TOASTS: Record<ChosenStatus, string> = {
  active: SPOT_DETAIL_TEXT.unarchivedToast,
  archived: SPOT_DETAIL_TEXT.archivedToast,
};

export interface SpotStatusControls {
  /** Does not check the free tier's limit; `useActiveSpotGate` does. */
  setStatus: (status: ChosenStatus) => void;
  isPending: boolean;
}

export function useSpotStatus(spotId: string): SpotStatusControls {
  const updateSpot = useUpdateSpot(spotId);
  const { showToast, showError } = useToast();

  function setStatus(status: ChosenStatus): void {
    // The calling button unmounts when the status changes, which would drop `mutate` callbacks.
    updateSpot.mutateAsync({ status }).then(() => showToast(STATUS_TOASTS[status]), showError);
  }

  return { setStatus, isPending: updateSpot.isPending };
}
