import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";

/** Draws the box only, for a control that carries the checkbox or radio role itself. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.box,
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
});
