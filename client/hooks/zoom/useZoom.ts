import { useState } from "react";
import { useAnimatedReaction, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/**
 * Scaling is about the view's center. Translations are fractions of the view's size, so views of
 * different sizes can share one `Zoom`.
 */
export interface Zoom {
  scale: SharedValue<number>;
  translateX: SharedValue<number>;
  translateY: SharedValue<number>;
}

export function useZoom(): Zoom {
  return { scale: useSharedValue(1), translateX: useSharedValue(0), translateY: useSharedValue(0) };
}

/** Mirrors `zoom.scale` into React state, rounded to 2 decimals. Returns 1 without a `zoom`. */
export function useZoomScale(zoom: Zoom | undefined): number {
  const [scale, setScale] = useState(1);

  useAnimatedReaction(
    () => Math.round((zoom?.scale.get() ?? 1) * 100) / 100,
    (current, previous) => {
      if (current !== (previous ?? 1)) scheduleOnRN(setScale, current);
    },
  );

  return scale;
}
