import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorToken, RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface BadgeProps {
  label: string;
  icon?: IconName;
  color?: ColorToken;
  fill?: ColorToken;
}

/** A static pill. */
export function Badge({
  label,
  icon,
  color = "textPrimary",
  fill = "accentMuted",
}: BadgeProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={SIZES.iconSmall} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs + 1,
    borderRadius: RADII.thumbnail,
  },
  label: { flexShrink: 1 },
});
