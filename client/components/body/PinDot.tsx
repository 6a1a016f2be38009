import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { OPACITY, RADII, SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

const DOT_FRACTION = 0.45;

/** A pin without a number: a dot inside a halo of diameter `size`. */
export function PinDot({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const dotSize = size * DOT_FRACTION;

  return (
    <View testID="pin-dot" style={[styles.container, { width: size, height: size }]}>
      <View style={[styles.halo, { backgroundColor: colors.accent }]} />
      <View
        style={[
          styles.dot,
          { width: dotSize, height: dotSize },
          { backgroundColor: colors.accent, borderColor: colors.background },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  halo: { position: "absolute", inset: 0, borderRadius: RADII.pill, opacity: OPACITY.ghost },
  dot: { borderRadius: RADII.pill, borderWidth: SIZES.border },
});
