import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, useState } from "react";
import type { GestureResponderEvent } from "react-native";

/** The longest pause between the taps of a double tap, on both iOS and Android. */
const DOUBLE_TAP_INTERVAL_MS = 300;

let lastTapTimeMs = -Infinity;

function getRemainingMs(): number {
  return Math.max(0, lastTapTimeMs + DOUBLE_TAP_INTERVAL_MS - performance.now());
}

export interface DoubleTapGuard {
  /** For the view's style. It is "none" while a touch would be the second tap of a double tap. */
  pointerEvents: "none" | undefined;
  /** Records a press. With `isExclusive`, the view also ignores the second tap itself. */
  recordTap: (event: GestureResponderEvent | undefined, isExclusive: boolean) => void;
}

/** Keeps the second tap of a double tap from a view that the first tap opened or uncovered. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const navigation = use(NavigationContext);
  const [isGuarded, setIsGuarded] = useState(() => getRemainingMs() > 0);

  useEffect(
    () => navigation?.addListener("focus", () => setIsGuarded(getRemainingMs() > 0)),
    [navigation],
  );

  useEffect(() => {
    if (!isGuarded) return;
    const timeoutId = setTimeout(() => setIsGuarded(false), getRemainingMs());
    return () => clearTimeout(timeoutId);
  }, [isGuarded]);

  return {
    pointerEvents: isGuarded ? "none" : undefined,
    recordTap: (event, isExclusive) => {
      // A press without a position comes from a keyboard or an assistive device.
      if (event?.nativeEvent?.pageX === undefined) return;
      markTap();
      setIsGuarded(isExclusive);
    },
  };
}

function markTap(): void {
  lastTapTimeMs = performance.now();
}
