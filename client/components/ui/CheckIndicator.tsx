import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

import { Icon } from "./Icon";

interface CheckIndicatorProps {
  isChecked: boolean;
  /** Marks one of several exclusive choices. */
  isRound?: boolean;
}

/** Draws the box only, for a control that carries the checkbox or radio role itself. */
export function CheckIndicator({ isChecked, isRound }: CheckIndicatorProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.box,
        isRound && styles.round,
        isChecked
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.textMuted },
      ]}
    >
      {isChecked && <Icon name="check" size={SIZES.iconMedium} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: SIZES.checkbox,
    height: SIZES.checkbox,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.small,
    borderWidth: SIZES.border,
  },
  round: { borderRadius: RADII.pill },
});
