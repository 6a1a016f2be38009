import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

/** A spinner and `text` in the top left corner of the parent photo. */
export function BusyCaption({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={text}
      style={[styles.pill, { backgroundColor: colors.photoScrim }]}
    >
      <ActivityIndicator aria-hidden color={colors.onPhoto} />
      <AppText
        variant="captionStrong"
        color="onPhoto"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: "absolute",
    top: SPACING.md,
    left: SPACING.md,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.pill,
    pointerEvents: "none",
  },
});
