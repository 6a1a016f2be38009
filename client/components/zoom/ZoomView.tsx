import { clamp } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import {
  type AccessibilityActionEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { COMMON_TEXT } from "@/constants/text/common";
import { RADII } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import type { Zoom } from "@/hooks/zoom/useZoom";
import { setZoomScale, useZoomGesture } from "@/hooks/zoom/useZoomGesture";

const ZOOM_ACTIONS = [
  { name: "zoomIn", label: COMMON_TEXT.zoomIn },
  { name: "zoomOut", label: COMMON_TEXT.zoomOut },
];

interface ZoomViewProps {
  /** From `useZoom`. Views that receive the same object move together. */
  zoom: Zoom;
  /** Makes the content one labeled image with zoom actions. Omit it for interactive children. */
  label?: string;
  maxScale?: number;
  /** Drawn above the children and not transformed. */
  overlay?: ReactNode;
  /** The default is a square with the card radius. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pinch, pan and double-tap zoom. */
export function ZoomView({
  zoom,
  label,
  maxScale = 6,
  overlay,
  style,
  children,
}: ZoomViewProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const gesture = useZoomGesture({ zoom, width, height, maxScale });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom.translateX.get() * width },
      { translateY: zoom.translateY.get() * height },
      { scale: zoom.scale.get() },
    ],
  }));

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    const factor = event.nativeEvent.actionName === "zoomIn" ? 2 : 0.5;
    const scale = clamp(zoom.scale.get() * factor, 1, maxScale);
    setZoomScale(zoom, scale, { focalX: 0, focalY: 0, isAnimated: true });
  }

  const accessibilityProps = label !== undefined && {
    accessible: true,
    role: "img" as const,
    "aria-label": label,
    accessibilityActions: ZOOM_ACTIONS,
    onAccessibilityAction: handleAccessibilityAction,
  };

  return (
    <View onLayout={onLayout} style={[styles.frame, style]}>
      <GestureDetector gesture={gesture}>
        <View {...accessibilityProps} collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADII.card, overflow: "hidden" },
});
