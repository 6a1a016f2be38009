import { useNavigation } from "@react-navigation/native";

import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { useSpotList } from "@/hooks/spots/queries";
import { canActivateSpot } from "@/lib/rules/paywall/tiers";

import { useEntitlement } from "./queries";

export interface ActiveSpotGate {
  /** False until the spots are counted. `runIfSlotFree` does nothing until then. */
  isReady: boolean;
  /** Runs `action`, or opens the Paywall when the free tier has no active slot left. */
  runIfSlotFree: (action: () => void) => void;
}

export function useActiveSpotGate(): ActiveSpotGate {
  const navigation = useNavigation();
  const { isPro } = useEntitlement();
  const { data: overviews } = useSpotList();

  function runIfSlotFree(action: () => void): void {
    if (overviews === undefined) return;
    const activeSpotCount = overviews.filter(
      ({ spot }) => SPOT_STATUS_RULES[spot.status].usesActiveSlot,
    ).length;
    if (canActivateSpot(activeSpotCount, isPro)) action();
    else navigation.navigate("Paywall", { gate: "activeSpots" });
  }

  return { isReady: overviews !== undefined, runIfSlotFree };
}
