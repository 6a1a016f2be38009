import { type ReactElement, useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { ScaleBar } from "@/components/photos/ScaleBar";
import { Icon } from "@/components/ui/Icon";
import { COMPARE_TEXT, getComparedPhotoName } from "@/constants/text/compare";
import { formatFraction } from "@/constants/text/formats";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import { framePair } from "@/lib/rules/compare/pairFraming";

import { ComparedPhoto } from "./ComparedPhoto";
import { getFramedWidthMm } from "./pairGeometry";
import type { PairViewProps } from "./SideBySideView";

const INITIAL_POSITION = 0.5;
const ACCESSIBILITY_STEP = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];
/** A drag must be this wide to move the divider, so that a vertical drag scrolls the screen. */
const ACTIVATION_DISTANCE = 6;

export function SliderView({ pair, alignment }: PairViewProps): ReactElement {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutSize();
  const framing = framePair(pair, alignment, 1);
  const frameWidthMm = alignment && getFramedWidthMm(pair.later, framing.later);
  /** The divider's position from 0 to 1. The state copy is for screen readers. */
  const position = useSharedValue(INITIAL_POSITION);
  const [settledPosition, setSettledPosition] = useState(INITIAL_POSITION);

  const pan = Gesture.Pan()
    .withTestId("compare-slider")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange((event) => position.set(clamp(event.x / width, 0, 1)))
    .onEnd(() => scheduleOnRN(setSettledPosition, position.get()));

  // The clip moves left and its content moves right by the same distance, which needs no layout.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - position.get()) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * width }],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    const nextPosition = clamp(settledPosition + step, 0, 1);
    position.set(nextPosition);
    setSettledPosition(nextPosition);
  }

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={COMPARE_TEXT.sliderLabel}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(settledPosition * 100)}
        aria-valuetext={COMPARE_TEXT.formatSliderValue(formatFraction(settledPosition))}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
        style={styles.frame}
      >
        <ComparedPhoto photo={pair.later} matrix={framing.later} />
        <PhotoCaption text={getComparedPhotoName(pair.later, pair)} corner="bottomRight" />
        <Animated.View style={[styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <ComparedPhoto photo={pair.earlier} matrix={framing.earlier} />
            <PhotoCaption text={getComparedPhotoName(pair.earlier, pair)} />
          </Animated.View>
        </Animated.View>
        {frameWidthMm !== null && <ScaleBar frameWidthMm={frameWidthMm} />}
        {alignment === null && <PhotoCaption text={COMPARE_TEXT.notToScale} corner="topLeft" />}
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={[styles.line, { backgroundColor: colors.onPhoto }]} />
          <View style={[styles.handle, { backgroundColor: colors.onPhoto }]}>
            <Icon name="code" color="brand" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADII.card, overflow: "hidden" },
  clip: { position: "absolute", inset: 0, overflow: "hidden" },
  divider: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -SIZES.touchTarget / 2,
    width: SIZES.touchTarget,
    alignItems: "center",
    // The handle sits low, so that it does not cover the spot.
    justifyContent: "flex-end",
    paddingBottom: SPACING.huge,
  },
  line: { position: "absolute", top: 0, bottom: 0, width: SIZES.border },
  handle: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
