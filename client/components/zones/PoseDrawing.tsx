import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { BODY_DETAIL_PATHS, BODY_SILHOUETTE_PATH, BODY_VIEW_BOX } from "@/constants/bodyFigure";
import { OPACITY, RADII } from "@/constants/theme";
import type { ZoneSuggestion } from "@/constants/zoneSuggestions";
import { useTheme } from "@/hooks/ui/useTheme";
import type { PixelRect } from "@/types/geometry";

/** The drawing's side divided by the long side of the framed part. */
const MARGIN_FACTOR = 1.3;
const SOLES_PATH = [
  "M79,26C90,26 95,34 94,45C93,56 87,62 88,74C89,84 91,100 79,101C67,101 68,88 67,76C66,62 60,52 62,41C64,31 70,26 79,26Z",
  "M121,26C110,26 105,34 106,45C107,56 113,62 112,74C111,84 109,100 121,101C133,101 132,88 133,76C134,62 140,52 138,41C136,31 130,26 121,26Z",
].join("");
/** Of the foot that is drawn on the left, as `[x, y, radius]`. */
const TOES = [
  [88, 17, 6],
  [77, 17, 4],
  [69, 20, 3.6],
  [63, 25.5, 3.2],
  [58.5, 32, 2.8],
];

interface PoseDrawingProps {
  suggestion: ZoneSuggestion;
  style?: StyleProp<ViewStyle>;
}

/** The body, with a camera frame around the part to photograph. It is square by default. */
export function PoseDrawing({
  suggestion: { view, frame },
  style,
}: PoseDrawingProps): ReactElement {
  const { colors } = useTheme();
  const side = Math.max(frame.width, frame.height) * MARGIN_FACTOR;
  const left = frame.x + (frame.width - side) / 2;
  const top = frame.y + (frame.height - side) / 2;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.background }, style]}>
      <Svg width="100%" height="100%" viewBox={`${left} ${top} ${side} ${side}`}>
        <G fill={colors.accentMuted}>
          <Path d={view === "soles" ? SOLES_PATH : BODY_SILHOUETTE_PATH} />
          {view === "soles" &&
            TOES.flatMap(([x, y, radius]) =>
              [x, BODY_VIEW_BOX.width - x].map((toeX) => (
                <Circle key={toeX} cx={toeX} cy={y} r={radius} />
              )),
            )}
        </G>
        <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
          {view !== "soles" && (
            <Path d={BODY_DETAIL_PATHS[view]} strokeWidth={1.4} opacity={OPACITY.disabled} />
          )}
          <Path d={getCornersPath(frame, side / 10)} strokeWidth={side / 45} />
        </G>
      </Svg>
    </View>
  );
}

function getCornersPath({ x, y, width, height }: PixelRect, length: number): string {
  return [
    `M${x},${y + length}v${-length}h${length}`,
    `M${x + width - length},${y}h${length}v${length}`,
    `M${x + width},${y + height - length}v${length}h${-length}`,
    `M${x + length},${y + height}h${-length}v${-length}`,
  ].join("");
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADII.thumbnail, overflow: "hidden" },
});
