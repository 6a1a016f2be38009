import { useIsFocused } from "@react-navigation/native";
import { use, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { OverlaysHiddenContext } from "@/contexts/OverlaysHiddenContext";

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** True while the screen is focused, the app is in the foreground and no lock screen covers it. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isLocked = use(OverlaysHiddenContext);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return isFocused && appState === "active" && !isLocked;
}
