import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { useActiveSpotGate } from "@/hooks/paywall/useActiveSpotGate";
import { useSpotList } from "@/hooks/spots/queries";

/** Returns a function that opens New spot. `onCreated` runs once the user is back with a spot. */
export function useSpotCreation(onCreated: (spotId: string) => void): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { runIfSlotFree } = useActiveSpotGate();
  const { data: overviews } = useSpotList();
  const knownIdsRef = useRef<string[] | null>(null);
  const handleCreated = useEffectEvent(onCreated);

  useEffect(() => {
    const knownIds = knownIdsRef.current;
    const newOverview = knownIds && overviews?.find(({ spot }) => !knownIds.includes(spot.id));
    if (!isFocused || !newOverview) return;
    knownIdsRef.current = null;
    handleCreated(newOverview.spot.id);
  }, [isFocused, overviews]);

  return () =>
    runIfSlotFree(() => {
      knownIdsRef.current = overviews?.map(({ spot }) => spot.id) ?? null;
      navigation.navigate("NewSpot", { shouldSkipCapture: true });
    });
}
