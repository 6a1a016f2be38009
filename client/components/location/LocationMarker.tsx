import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

const STROKE_FRACTION = 0.07;
const MIN_STROKE_WIDTH = 1.5;

/** A ring, so that the spot stays visible. Its dark edges keep it visible on any skin tone. */
export function LocationMarker({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = Math.max(size * STROKE_FRACTION, MIN_STROKE_WIDTH);

  return (
    <View testID="location-marker" style={[styles.container, { width: size, height: size }]}>
      <View
        style={[styles.ring, { inset: 0, borderWidth: strokeWidth + 2, borderColor: colors.brand }]}
      />
      <View
        style={[styles.ring, { inset: 1, borderWidth: strokeWidth, borderColor: colors.onPhoto }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "none" },
  ring: { position: "absolute", borderRadius: RADII.pill },
});
