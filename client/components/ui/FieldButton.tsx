import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

import { AppText } from "./AppText";
import { FieldLayout, type FieldProps } from "./FieldLayout";
import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

interface FieldButtonProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
}

/** A filled field that opens a picker instead of the keyboard. */
export function FieldButton({
  valueText,
  placeholder = "",
  icon,
  onPress,
  ...fieldProps
}: FieldButtonProps): ReactElement {
  const { colors, controlFill } = useTheme();
  const borderColor = fieldProps.error === undefined ? colors.transparent : colors.destructive;

  return (
    <FieldLayout {...fieldProps}>
      <SpringPressable
        aria-label={`${fieldProps.label}, ${valueText ?? placeholder}`}
        onPress={() => onPress()}
        style={[styles.button, { backgroundColor: controlFill, borderColor }]}
      >
        <AppText color={valueText === null ? "textMuted" : "textPrimary"} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        <Icon name={icon} size={SIZES.iconMedium} color="textMuted" />
      </SpringPressable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.input,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg - SIZES.border,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: SIZES.border,
  },
  value: { flex: 1 },
});
