import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { MOTION, RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** Draws the state only; the enclosing row is the switch, so its whole area is the touch target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, MOTION.spring) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.divider }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onAccent : colors.textMuted },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.pill },
});
