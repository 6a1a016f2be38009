import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorToken, RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

const VARIANT_COLORS = {
  filled: { fill: "accent", border: "transparent", content: "onAccent" },
  outline: { fill: "transparent", border: "accent", content: "accent" },
  text: { fill: "transparent", border: "transparent", content: "accent" },
  destructive: { fill: "destructiveFill", border: "transparent", content: "destructive" },
  destructiveText: { fill: "transparent", border: "transparent", content: "destructive" },
} satisfies Record<string, Record<"fill" | "border" | "content", ColorToken>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  "aria-label": ariaLabel,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];

  return (
    <SpringPressable
      aria-label={ariaLabel ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={SIZES.iconMedium} color={content} />}
      <AppText
        variant={isCompact ? "smallStrong" : "bodyStrong"}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: SIZES.border,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
