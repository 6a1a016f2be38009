import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

interface PhotoCaptionProps {
  text: string;
  corner?: "bottomLeft" | "bottomRight" | "topLeft" | "topRight";
  style?: StyleProp<ViewStyle>;
}

/** A pill that is absolutely positioned in a corner of its parent photo. */
export function PhotoCaption({
  text,
  corner = "bottomLeft",
  style,
}: PhotoCaptionProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.container, styles[corner], style]}>
      <View style={[styles.pill, { backgroundColor: colors.photoScrim }]}>
        <AppText
          variant="captionStrong"
          color="onPhoto"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: SPACING.md, right: SPACING.md, pointerEvents: "none" },
  bottomLeft: { bottom: SPACING.md, alignItems: "flex-start" },
  bottomRight: { bottom: SPACING.md, alignItems: "flex-end" },
  topLeft: { top: SPACING.md, alignItems: "flex-start" },
  topRight: { top: SPACING.md, alignItems: "flex-end" },
  pill: {
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
  },
});
