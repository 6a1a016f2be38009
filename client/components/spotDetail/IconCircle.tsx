import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { type ColorToken, RADII, SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

export interface IconCircleProps {
  icon: IconName;
  color?: ColorToken;
  fill?: ColorToken;
}

export function IconCircle({
  icon,
  color = "accent",
  fill = "accentMuted",
}: IconCircleProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={SIZES.iconMedium} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZES.thumbnailSmall,
    height: SIZES.thumbnailSmall,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
