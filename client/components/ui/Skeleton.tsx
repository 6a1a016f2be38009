import { range } from "es-toolkit";
import { type ReactElement, useEffect } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { COMMON_TEXT } from "@/constants/text/common";
import { OPACITY, RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

const PULSE_DURATION_MS = 900;

/** A pulsing block. `style` gives its size. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(OPACITY.disabled, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[styles.block, { backgroundColor: colors.surfaceRaised }, style, pulseStyle]}
    />
  );
}

const LOADING_PROPS = {
  accessible: true,
  role: "progressbar",
  "aria-label": COMMON_TEXT.loading,
} as const;

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { controlFill } = useTheme();

  return (
    <View {...LOADING_PROPS} style={styles.stack}>
      {range(rowCount).map((rowIndex) => (
        <View key={rowIndex} style={[styles.row, { backgroundColor: controlFill }]}>
          <Skeleton style={styles.thumbnail} />
          <View style={styles.lines}>
            <Skeleton style={styles.longLine} />
            <Skeleton style={styles.shortLine} />
          </View>
        </View>
      ))}
    </View>
  );
}

/** A square photo above a card. */
export function PhotoSkeleton(): ReactElement {
  return (
    <View {...LOADING_PROPS} style={styles.stack}>
      <Skeleton style={styles.photo} />
      <Skeleton style={styles.card} />
    </View>
  );
}

export function CardsSkeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  return (
    <View {...LOADING_PROPS} style={styles.stack}>
      {range(cardCount).map((cardIndex) => (
        <Skeleton key={cardIndex} style={styles.card} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADII.small },
  stack: { gap: SPACING.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.row,
  },
  thumbnail: { width: SIZES.thumbnail, height: SIZES.thumbnail, borderRadius: RADII.thumbnail },
  lines: { flex: 1, gap: SPACING.md },
  longLine: { width: "70%", height: SPACING.lg },
  shortLine: { width: "40%", height: SPACING.md },
  photo: { aspectRatio: 1, borderRadius: RADII.card },
  card: { height: SIZES.chartHeight, borderRadius: RADII.card },
});
