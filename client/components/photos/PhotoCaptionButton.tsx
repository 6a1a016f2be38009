import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { MAX_COMPACT_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

interface PhotoCaptionButtonProps {
  text: string;
  /** The accessibility label. */
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** A caption in the bottom left corner of its parent photo, which opens a picker. */
export function PhotoCaptionButton({
  text,
  label,
  icon = "chevron-down",
  onPress,
}: PhotoCaptionButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <SpringPressable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.photoScrim }]}>
        <AppText
          variant="captionStrong"
          color="onPhoto"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {text}
        </AppText>
        <Icon name={icon} size={SIZES.iconSmall} color="onPhoto" />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    left: SPACING.md,
    bottom: SPACING.xs,
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderRadius: RADII.pill,
  },
});
