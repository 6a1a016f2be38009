import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

const STROKE_WIDTH = 3;
const BADGE_SIZE = 20;

interface MarkerRingProps {
  size: number;
  /** "earlier" is the skin on which a mark was not found. */
  kind?: "spot" | "mark" | "earlier";
  badge?: string;
}

/** A ring, so that the skin stays visible. Its dark edges keep it visible on any skin tone. */
export function MarkerRing({ size, kind = "spot", badge }: MarkerRingProps): ReactElement {
  const { colors } = useTheme();
  const isMark = kind === "mark";
  const borderColor = isMark ? colors.cameraWarning : colors.onPhoto;
  const borderStyle = kind === "earlier" ? "dashed" : "solid";

  return (
    <View
      aria-hidden
      testID={`${kind}-marker`}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={[styles.ring, styles.edge, { borderColor: colors.photoMask }]} />
      <View style={[styles.ring, { borderColor, borderStyle }]} />
      {badge !== undefined && (
        <View
          style={[
            styles.badge,
            {
              left: size - SPACING.sm,
              backgroundColor: isMark ? colors.cameraWarning : colors.brand,
            },
          ]}
        >
          <AppText
            variant="captionStrong"
            color={isMark ? "onCameraAccent" : "onPhoto"}
            maxFontSizeMultiplier={1}
            numberOfLines={1}
          >
            {badge}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
  ring: { position: "absolute", inset: 1, borderRadius: RADII.pill, borderWidth: STROKE_WIDTH },
  edge: { inset: 0, borderWidth: STROKE_WIDTH + 2 },
  badge: {
    position: "absolute",
    top: SPACING.sm - BADGE_SIZE,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    paddingHorizontal: SPACING.xxs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
