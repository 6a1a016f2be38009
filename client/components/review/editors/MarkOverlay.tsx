import { Canvas, Group, Path } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { DerivedValue } from "react-native-reanimated";

import { SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

interface MarkOverlayProps {
  /** An SVG path, in points. */
  path: DerivedValue<string>;
  /** Drawn above `path`, in the secondary color. */
  highlightPath?: DerivedValue<string>;
  side: number;
  /** The accessibility label; null while nothing is drawn. */
  label: string | null;
}

/** Fills an `EditorFrame`, and redraws on the UI thread. */
export function MarkOverlay({ path, highlightPath, side, label }: MarkOverlayProps): ReactElement {
  const { colors } = useTheme();
  const accessibilityProps = label !== null && {
    accessible: true,
    role: "img" as const,
    "aria-label": label,
  };

  return (
    <View {...accessibilityProps} style={styles.overlay}>
      <Canvas style={{ width: side, height: side }}>
        <Group style="stroke" strokeJoin="round" strokeCap="round" strokeWidth={SIZES.border}>
          <Path path={path} color={colors.contourShadow} strokeWidth={2 * SIZES.border} />
          <Path path={path} color={colors.contour} />
          {highlightPath && <Path path={highlightPath} color={colors.contourSecondary} />}
        </Group>
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});
