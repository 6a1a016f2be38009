import { useNavigation } from "@react-navigation/native";

import { useActiveSpotGate } from "@/hooks/paywall/useActiveSpotGate";
import type { SpotOrigin } from "@/types/zone";

/** Returns a function that opens the spot form for a point of a zone photo, behind the free limit. */
export function useSpotTracking(): (origin: SpotOrigin) => void {
  const navigation = useNavigation();
  const { runIfSlotFree } = useActiveSpotGate();
  return (origin) => {
    if (!navigation.isFocused()) return;
    runIfSlotFree(() => navigation.navigate("NewSpot", { origin, shouldReturnToOpener: true }));
  };
}
