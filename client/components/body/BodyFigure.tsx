import { Canvas, Circle, Group, Line, Path } from "@shopify/react-native-skia";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import {
  BODY_BOUNDARY_PATH,
  BODY_DETAIL_PATHS,
  BODY_SILHOUETTE_PATH,
  BODY_VIEW_BOX,
} from "@/constants/bodyFigure";
import { OPACITY } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Zoom } from "@/hooks/zoom/useZoom";
import { getFigureScale } from "@/lib/rules/body/figureLayout";
import type { FrameSize, Point } from "@/types/geometry";
import type { BodyView } from "@/types/spot";

const STROKE_WIDTH = 1.4;
const LEADER_DOT_RADIUS = 2.5;

interface BodyFigureProps {
  view: BodyView;
  frame: FrameSize;
  /** Scaling the paths instead of the canvas keeps them sharp. */
  zoom?: Zoom;
  /** Each starts with a dot. Both points are normalized to the view box. */
  leaderLines?: [Point, Point][];
}

/** The figure, centered in `frame`. Ignores touches. */
export function BodyFigure({ view, frame, zoom, leaderLines = [] }: BodyFigureProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = frame;
  const figureScale = getFigureScale(frame);
  const transform = useDerivedValue(() => [
    { translateX: (0.5 + (zoom?.translateX.get() ?? 0)) * width },
    { translateY: (0.5 + (zoom?.translateY.get() ?? 0)) * height },
    { scale: figureScale * (zoom?.scale.get() ?? 1) },
    { translateX: -BODY_VIEW_BOX.width / 2 },
    { translateY: -BODY_VIEW_BOX.height / 2 },
  ]);
  const strokeWidth = useDerivedValue(() => STROKE_WIDTH / Math.sqrt(zoom?.scale.get() ?? 1));

  return (
    <View style={styles.layer}>
      <Canvas style={{ width, height }}>
        <Group transform={transform}>
          <Path path={BODY_SILHOUETTE_PATH} color={colors.accentMuted} />
          <Group style="stroke" strokeCap="round" strokeJoin="round" strokeWidth={strokeWidth}>
            <Path path={BODY_DETAIL_PATHS[view]} color={colors.accent} opacity={OPACITY.ghost} />
            <Path path={BODY_BOUNDARY_PATH} blendMode="clear" />
          </Group>
          {leaderLines.map(([start, end], index) => (
            <Group key={index} color={colors.textPrimary}>
              <Line
                p1={convertToViewBox(start)}
                p2={convertToViewBox(end)}
                strokeWidth={strokeWidth}
              />
              <Circle c={convertToViewBox(start)} r={LEADER_DOT_RADIUS} />
            </Group>
          ))}
        </Group>
      </Canvas>
    </View>
  );
}

function convertToViewBox([x, y]: Point): { x: number; y: number } {
  return { x: x * BODY_VIEW_BOX.width, y: y * BODY_VIEW_BOX.height };
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
});
