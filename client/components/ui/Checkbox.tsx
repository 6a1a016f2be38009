import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SIZES, SPACING } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";

import { AppText } from "./AppText";
import { CheckIndicator } from "./CheckIndicator";
import { SpringPressable } from "./SpringPressable";

interface CheckboxProps {
  label: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  subtitle,
  isChecked,
  onChange,
  isDisabled,
}: CheckboxProps): ReactElement {
  const { playSelection } = useHaptics();

  return (
    <SpringPressable
      role="checkbox"
      aria-label={[label, subtitle].filter(Boolean).join(", ")}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => {
        playSelection();
        onChange(!isChecked);
      }}
      style={styles.row}
    >
      <CheckIndicator isChecked={isChecked} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
