import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { AttentionAppearance } from "@/components/AttentionChip";
import { IconLabel } from "@/components/IconLabel";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** A notice across the bottom of a `SpotRow`. */
export function SpotRowBanner({
  text,
  icon,
  color,
  fill,
}: AttentionAppearance & { text: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }]}>
      <IconLabel icon={icon} text={text} variant="captionStrong" color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
