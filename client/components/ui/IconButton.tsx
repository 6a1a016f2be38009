import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorToken, RADII, SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

import { Icon, type IconName } from "./Icon";
import { SpringPressable } from "./SpringPressable";

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  fill?: ColorToken;
  /** When defined, the button has the switch role. */
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Quick presses each count. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "textPrimary",
  fill = "transparent",
  isChecked,
  isDisabled,
  isRepeatable,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <SpringPressable
      role={isChecked === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      <Icon
        name={icon}
        size={fill === "transparent" ? SIZES.iconLarge : SIZES.icon}
        color={color}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
