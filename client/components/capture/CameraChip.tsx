import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { MAX_COMPACT_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useTheme } from "@/hooks/ui/useTheme";

const MAX_WIDTH = 112;

interface CameraChipProps {
  label: string;
  role: "radio" | "switch" | "button";
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  "aria-label"?: string;
}

/** Unlike `ChipButton`, it never wraps, because each extra line would shrink the preview. */
export function CameraChip({
  label,
  role,
  isSelected,
  onPress,
  icon,
  "aria-label": ariaLabel = label,
}: CameraChipProps): ReactElement {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const selectedFill = role === "radio" ? colors.cameraText : colors.cameraAccent;
  const contentColor = isSelected ? "onCameraAccent" : "cameraText";

  return (
    <SpringPressable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => {
        playSelection();
        onPress();
      }}
      style={[styles.chip, { backgroundColor: isSelected ? selectedFill : colors.cameraControl }]}
    >
      {icon && <Icon name={icon} size={SIZES.iconSmall} color={contentColor} />}
      <AppText
        variant="smallStrong"
        color={contentColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flex: 1,
    maxWidth: MAX_WIDTH,
    height: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm - SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
