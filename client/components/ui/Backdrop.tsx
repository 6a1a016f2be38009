import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { useDoubleTapGuard } from "@/hooks/ui/useDoubleTapGuard";
import { useTheme } from "@/hooks/ui/useTheme";

interface BackdropProps {
  progress: SharedValue<number>;
  onPress: () => void;
}

/** Hidden from screen readers, which use the close or cancel button of the layer above it. */
export function Backdrop({ progress, onPress }: BackdropProps): ReactElement {
  const { colors } = useTheme();
  const { pointerEvents } = useDoubleTapGuard();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, fadeStyle]}
    >
      <Pressable tabIndex={-1} onPress={onPress} style={[styles.touchArea, { pointerEvents }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
});
