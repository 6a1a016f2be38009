import { useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Point } from "@/types/geometry";

import type { Zoom } from "./useZoom";

const SCALE_STEPS_PER_DOUBLING = 3;
/** Both are fractions of the visible size. The margin exceeds the rounding error of the center. */
const CENTER_STEP = 0.25;
const MARGIN = 0.2;

export interface ZoomViewport {
  /** Rounded down. */
  scale: number;
  /** Whether a point, normalized to the unzoomed view, is visible or nearly so. */
  isNearViewport: (point: Point) => boolean;
}

/** Mirrors `zoom` into React state in coarse steps, so that a gesture causes few renders. */
export function useZoomViewport(zoom: Zoom): ZoomViewport {
  const [{ scale, centerX, centerY }, setViewport] = useState({
    scale: 1,
    centerX: 0.5,
    centerY: 0.5,
  });

  useAnimatedReaction(
    () => {
      const exactScale = zoom.scale.get();
      const stepIndex = Math.floor(Math.log2(exactScale) * SCALE_STEPS_PER_DOUBLING);
      const roundedScale = 2 ** (stepIndex / SCALE_STEPS_PER_DOUBLING);
      const step = CENTER_STEP / roundedScale;
      return {
        scale: roundedScale,
        centerX: 0.5 - Math.round(zoom.translateX.get() / exactScale / step) * step,
        centerY: 0.5 - Math.round(zoom.translateY.get() / exactScale / step) * step,
      };
    },
    (current, previous) => {
      const isChanged =
        current.scale !== previous?.scale ||
        current.centerX !== previous.centerX ||
        current.centerY !== previous.centerY;
      if (isChanged) scheduleOnRN(setViewport, current);
    },
  );

  const halfSize = (0.5 + MARGIN) / scale;
  return {
    scale,
    isNearViewport: ([x, y]) => Math.max(Math.abs(x - centerX), Math.abs(y - centerY)) <= halfSize,
  };
}
