import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { Zoom } from "@/hooks/zoom/useZoom";
import type { FrameSize, Point } from "@/types/geometry";

interface ZoomAnchorProps {
  zoom: Zoom;
  frame: FrameSize;
  /** Normalized to the unzoomed frame. */
  point: Point;
  /** The side of the square child, which the zoom does not change. */
  size: number;
  /** Draws the child above its siblings. */
  isRaised?: boolean;
  children: ReactNode;
}

/** Keeps its child centered on `point` inside a `TapZoomArea`. */
export function ZoomAnchor({
  zoom,
  frame: { width, height },
  point: [x, y],
  size,
  isRaised = false,
  children,
}: ZoomAnchorProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const scale = zoom.scale.get();
    return {
      transform: [
        { translateX: (0.5 + zoom.translateX.get() + (x - 0.5) * scale) * width - size / 2 },
        { translateY: (0.5 + zoom.translateY.get() + (y - 0.5) * scale) * height - size / 2 },
      ],
    };
  });

  return (
    <Animated.View style={[styles.anchor, isRaised && styles.raised, positionStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", top: 0, left: 0 },
  raised: { zIndex: 1 },
});
