import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { MAX_COMPACT_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

interface ShutterBarButtonProps {
  icon: IconName;
  /** One short word under the icon. */
  caption: string;
  /** The accessibility label. */
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ShutterBarButton({
  icon,
  caption,
  label,
  isDisabled,
  onPress,
}: ShutterBarButtonProps): ReactElement {
  const { colors } = useTheme();

  return (
    <SpringPressable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.disc, { backgroundColor: colors.cameraControl }]}>
        <Icon name={icon} size={SIZES.icon} color="cameraText" />
      </View>
      <AppText
        variant="caption"
        color="cameraTextMuted"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {caption}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: "center", gap: SPACING.xxs },
  disc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
