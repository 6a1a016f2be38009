import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/ui/useTheme";

/** Keeps the labels legible above a photo, and tints the blur with the page color. */
const BLUR_TINT_OPACITY = 0.75;

export function TabBarBackground(): ReactElement {
  const { colors, isDark } = useTheme();
  const fillStyle = [StyleSheet.absoluteFill, { backgroundColor: colors.background }];
  if (Platform.OS !== "ios") return <View style={fillStyle} />;

  return (
    <BlurView intensity={80} tint={isDark ? "dark" : "light"} style={StyleSheet.absoluteFill}>
      <View style={[fillStyle, { opacity: BLUR_TINT_OPACITY }]} />
    </BlurView>
  );
}
