import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useDoubleTapGuard } from "@/hooks/ui/useDoubleTapGuard";
import type { Zoom } from "@/hooks/zoom/useZoom";
import { useZoomGesture } from "@/hooks/zoom/useZoomGesture";
import type { FrameSize, Point } from "@/types/geometry";

export const MAX_ZOOM_SCALE = 8;
const MAX_TAP_DISTANCE = 12;

interface TapZoomAreaProps {
  zoom: Zoom;
  /** The size of the parent, which the area fills. */
  frame: FrameSize;
  testID: string;
  /** `point` is normalized to the unzoomed frame. A double tap zooms instead. */
  onTap: (point: Point) => void;
  /** Not transformed: each child follows `zoom` by itself. */
  children: ReactNode;
}

/** Like `ZoomView`, for content that takes taps and has markers of a constant screen size. */
export function TapZoomArea({
  zoom,
  frame,
  testID,
  onTap,
  children,
}: TapZoomAreaProps): ReactElement {
  const { pointerEvents } = useDoubleTapGuard();

  function handleTap({ x, y }: { x: number; y: number }): void {
    const scale = zoom.scale.get();
    onTap([
      0.5 + (x / frame.width - 0.5 - zoom.translateX.get()) / scale,
      0.5 + (y / frame.height - 0.5 - zoom.translateY.get()) / scale,
    ]);
  }

  const singleTap = Gesture.Tap()
    .withTestId(testID)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(handleTap);
  const gesture = useZoomGesture({ zoom, ...frame, maxScale: MAX_ZOOM_SCALE, singleTap });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID={testID}
        collapsable={false}
        style={[styles.area, pointerEvents && { pointerEvents }]}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { position: "absolute", inset: 0, overflow: "hidden" } });
