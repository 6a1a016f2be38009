import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorToken, RADII, SIZES, SPACING } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useTheme } from "@/hooks/ui/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

interface ChipButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip is a toggle. */
  isSelected?: boolean;
  /** Defaults to "checkbox" for a toggle and "button" otherwise. */
  role?: "button" | "checkbox" | "radio" | "switch";
  /** The unselected fill. */
  fill?: ColorToken;
  isDisabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function ChipButton({
  label,
  onPress,
  icon,
  isSelected,
  role,
  fill,
  isDisabled,
  "aria-label": ariaLabel,
  style,
}: ChipButtonProps): ReactElement {
  const { colors, controlFill } = useTheme();
  const { playSelection } = useHaptics();
  const chipRole = role ?? (isSelected === undefined ? "button" : "checkbox");
  const contentColor = isSelected ? "onAccent" : "textPrimary";
  const unselectedFill = fill ? colors[fill] : controlFill;

  return (
    <SpringPressable
      role={chipRole}
      aria-label={ariaLabel ?? label}
      aria-checked={chipRole === "button" ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={() => {
        if (isSelected !== undefined) playSelection();
        onPress();
      }}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : unselectedFill }, style]}
    >
      {icon && <Icon name={icon} size={SIZES.iconSmall} color={contentColor} />}
      <AppText variant="smallStrong" color={contentColor} style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm - SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
