import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { OPACITY, SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

/** Dims the `margin` around the crop, and divides the crop into thirds. */
export function CropWindow({ margin }: { margin: number }): ReactElement {
  const { colors } = useTheme();
  const lineStyle = { borderColor: colors.onPhoto };

  return (
    <View style={[styles.mask, { borderWidth: margin, borderColor: colors.photoMask }]}>
      <View style={[styles.window, lineStyle]}>
        <View style={[styles.guide, styles.columnGuide, lineStyle]} />
        <View style={[styles.guide, styles.rowGuide, lineStyle]} />
      </View>
    </View>
  );
}

const THIRD = "33.33%";

const styles = StyleSheet.create({
  mask: { position: "absolute", inset: 0, pointerEvents: "none" },
  window: { flex: 1, margin: -SIZES.border, borderWidth: SIZES.border },
  guide: { position: "absolute", opacity: OPACITY.disabled },
  columnGuide: {
    top: 0,
    bottom: 0,
    left: THIRD,
    right: THIRD,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  rowGuide: {
    left: 0,
    right: 0,
    top: THIRD,
    bottom: THIRD,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
});
