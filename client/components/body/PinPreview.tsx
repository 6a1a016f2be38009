import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { BODY_VIEW_BOX } from "@/constants/bodyFigure";
import { PIN_TEXT } from "@/constants/text/body";
import { formatLocation } from "@/constants/text/spot";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { getBodyRegion } from "@/lib/rules/body/bodyRegions";
import { convertToFramePoint } from "@/lib/rules/body/figureLayout";
import type { BodyPin } from "@/types/spot";

import { BodyFigure } from "./BodyFigure";
import { PinDot } from "./PinDot";

const DOT_SIZE = { min: 22, max: 40, heightFraction: 0.1 };

interface PinPreviewProps {
  pin: BodyPin;
  /** Must set a height. */
  style?: StyleProp<ViewStyle>;
}

/** A read-only figure with one pin. */
export function PinPreview({ pin, style }: PinPreviewProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const frame = { width, height };
  const [x, y] = convertToFramePoint(pin.position, frame);
  const size = clamp(height * DOT_SIZE.heightFraction, DOT_SIZE.min, DOT_SIZE.max);

  return (
    <View
      accessible
      role="img"
      aria-label={`${PIN_TEXT.formatPinned(pin.view)}: ${formatLocation(getBodyRegion(pin))}`}
      onLayout={onLayout}
      style={[styles.frame, style]}
    >
      {width > 0 && (
        <>
          <BodyFigure view={pin.view} frame={frame} />
          <View style={[styles.dot, { left: x * width - size / 2, top: y * height - size / 2 }]}>
            <PinDot size={size} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: BODY_VIEW_BOX.width / BODY_VIEW_BOX.height },
  dot: { position: "absolute" },
});
