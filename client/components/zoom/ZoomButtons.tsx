import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { COMMON_TEXT } from "@/constants/text/common";
import { SPACING } from "@/constants/theme";
import { useZoomScale, type Zoom } from "@/hooks/zoom/useZoom";
import { setZoomScale } from "@/hooks/zoom/useZoomGesture";
import type { Point } from "@/types/geometry";

import { MAX_ZOOM_SCALE } from "./TapZoomArea";

interface ZoomButtonsProps {
  zoom: Zoom;
  /** The point that stays in place while it is visible. Normalized to the unzoomed frame. */
  focus: Point;
}

/** Zooms with one finger or a screen reader. Sits in the bottom right corner of its parent. */
export function ZoomButtons({ zoom, focus }: ZoomButtonsProps): ReactElement {
  const scale = useZoomScale(zoom);

  function multiplyScale(factor: number): void {
    const focalX = zoom.translateX.get() + (focus[0] - 0.5) * scale;
    const focalY = zoom.translateY.get() + (focus[1] - 0.5) * scale;
    const isFocusVisible = Math.max(Math.abs(focalX), Math.abs(focalY)) <= 0.5;
    setZoomScale(zoom, clamp(scale * factor, 1, MAX_ZOOM_SCALE), {
      ...(isFocusVisible ? { focalX, focalY } : { focalX: 0, focalY: 0 }),
      isAnimated: true,
    });
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        isRepeatable
        icon="zoom-in"
        label={COMMON_TEXT.zoomIn}
        fill="surfaceRaised"
        isDisabled={scale >= MAX_ZOOM_SCALE}
        onPress={() => multiplyScale(2)}
      />
      <IconButton
        isRepeatable
        icon="zoom-out"
        label={COMMON_TEXT.zoomOut}
        fill="surfaceRaised"
        isDisabled={scale <= 1}
        onPress={() => multiplyScale(0.5)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: "absolute", right: SPACING.sm, bottom: SPACING.sm, gap: SPACING.sm },
});
