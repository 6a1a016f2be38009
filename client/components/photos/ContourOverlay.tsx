import { Canvas, DashPathEffect, Group, Path } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import type { ColorToken } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Zoom } from "@/hooks/zoom/useZoom";
import type { Point } from "@/types/geometry";

const STROKE_WIDTH = 2;
const SHADOW_WIDTH = 4;
const DASH_INTERVALS = [6, 5];

export interface ContourLayer {
  /** Normalized to the parent's size. */
  points: Point[];
  color?: ColorToken;
  isDashed?: boolean;
  /** Leaves the path unclosed, for a trace in progress. */
  isOpen?: boolean;
}

interface ContourOverlayProps {
  contours: ContourLayer[];
  /** The accessibility label. */
  label: string;
  /** Follows a sibling `ZoomView`. Scaling the paths instead of the canvas keeps them sharp. */
  zoom?: Zoom;
}

/** Fills its parent and ignores touches. Renders nothing when no contour has points. */
export function ContourOverlay({
  contours,
  label,
  zoom,
}: ContourOverlayProps): ReactElement | null {
  const { colors } = useTheme();
  const { width, height, onLayout } = useLayoutSize();
  const transform = useDerivedValue(() => [
    { translateX: (0.5 + (zoom?.translateX.get() ?? 0)) * width },
    { translateY: (0.5 + (zoom?.translateY.get() ?? 0)) * height },
    { scale: zoom?.scale.get() ?? 1 },
  ]);
  const strokeWidth = useDerivedValue(() => STROKE_WIDTH / (zoom?.scale.get() ?? 1));
  const shadowWidth = useDerivedValue(() => SHADOW_WIDTH / (zoom?.scale.get() ?? 1));
  const visibleContours = contours.filter((contour) => contour.points.length > 1);
  if (visibleContours.length === 0) return null;

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.overlay}>
      {width > 0 && (
        <Canvas style={{ width, height }}>
          <Group transform={transform} style="stroke" strokeJoin="round" strokeCap="round">
            {visibleContours.map((contour, index) => {
              const path = buildCenteredPath(contour, width, height);
              return (
                <Group key={index}>
                  {contour.isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
                  <Path path={path} color={colors.contourShadow} strokeWidth={shadowWidth} />
                  <Path
                    path={path}
                    color={colors[contour.color ?? "contour"]}
                    strokeWidth={strokeWidth}
                  />
                </Group>
              );
            })}
          </Group>
        </Canvas>
      )}
    </View>
  );
}

/** An SVG path whose origin is the view's center, which is also the origin of the zoom. */
function buildCenteredPath(contour: ContourLayer, width: number, height: number): string {
  const vertices = contour.points.map(
    ([x, y]) => `${((x - 0.5) * width).toFixed(2)} ${((y - 0.5) * height).toFixed(2)}`,
  );
  return `M${vertices.join("L")}${contour.isOpen ? "" : "Z"}`;
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});
