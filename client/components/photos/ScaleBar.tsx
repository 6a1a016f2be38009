import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { COMMON_TEXT } from "@/constants/text/common";
import { MAX_COMPACT_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import { useZoomScale, type Zoom } from "@/hooks/zoom/useZoom";
import { getScaleBarLengthMm } from "@/lib/rules/photos/scaleBar";

interface ScaleBarProps {
  /** Width of the parent photo on the skin, when not zoomed. */
  frameWidthMm: number;
  zoom?: Zoom;
}

/** Fills its parent photo and draws the bar in the top right corner. */
export function ScaleBar({ frameWidthMm, zoom }: ScaleBarProps): ReactElement | null {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutSize();
  const visibleWidthMm = frameWidthMm / useZoomScale(zoom);
  const lengthMm = getScaleBarLengthMm(visibleWidthMm);
  if (lengthMm === null) return null;
  const lengthText = COMMON_TEXT.formatScaleBarLength(lengthMm);

  return (
    <View onLayout={onLayout} style={styles.overlay}>
      <View
        accessible
        role="img"
        aria-label={COMMON_TEXT.formatScaleBarLabel(lengthText)}
        style={[styles.pill, { backgroundColor: colors.photoScrim }]}
      >
        <AppText
          variant="captionStrong"
          color="onPhoto"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {lengthText}
        </AppText>
        <View
          style={[
            styles.bar,
            { width: (lengthMm / visibleWidthMm) * width, borderColor: colors.onPhoto },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, alignItems: "flex-end", pointerEvents: "none" },
  pill: {
    alignItems: "center",
    margin: SPACING.md,
    paddingHorizontal: SPACING.sm + SPACING.xxs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.input,
  },
  bar: { height: SIZES.progressBar, borderWidth: SIZES.border, borderTopWidth: 0 },
});
