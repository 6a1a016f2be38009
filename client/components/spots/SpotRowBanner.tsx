import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/Icon";
import { IconLabel } from "@/components/IconLabel";
import { SPACING } from "@/constants/theme";
import type { UrgencyAppearance } from "@/constants/urgencyAppearances";
import { useTheme } from "@/hooks/useTheme";

/** A notice across the bottom of a `SpotRow`. */
export function SpotRowBanner({
  text,
  icon,
  color,
  fill,
}: Omit<UrgencyAppearance, "icon"> & { icon: IconName; text: string }): ReactElement {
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
