import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useTheme } from "@/hooks/ui/useTheme";
import type { PixelRect } from "@/types/geometry";

/** Lengths are fractions of the crop window's side. The target encloses the largest ideal spot. */
const TARGET_RADIUS = 0.28;
const TICK_HALF_LENGTH = 0.025;
const CORNER_INSET = 0.06;
const CORNER_LENGTH = 0.1;
const CORNER_RADIUS = 0.05;

const CORNER_STROKE_WIDTH = 3;
const TARGET_STROKE_WIDTH = 1.5;
/** A dark edge keeps the white lines visible on very light skin. */
const SHADOW_STROKE_WIDTH = 1.5;
const SHADOW_OPACITY = 0.4;
const QUARTER_TURNS_DEGREES = [0, 90, 180, 270];

interface FramingGuideProps {
  frameSide: number;
  cropWindow: PixelRect;
}

/** Dims the frame outside `cropWindow`, and draws corner marks and a target inside it. */
export function FramingGuide({ frameSide, cropWindow }: FramingGuideProps): ReactElement {
  const { colors } = useTheme();
  const { x, y, width: side } = cropWindow;
  const maskPath = `M0 0H${frameSide}V${frameSide}H0Z M${x} ${y}h${side}v${side}h${-side}Z`;

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={frameSide} height={frameSide}>
        <Path d={maskPath} fill={colors.photoMask} fillRule="evenodd" />
        <G transform={`translate(${x + side / 2} ${y + side / 2})`}>
          <G opacity={SHADOW_OPACITY}>
            <GuideLines side={side} color={colors.contourShadow} extraWidth={SHADOW_STROKE_WIDTH} />
          </G>
          <GuideLines side={side} color={colors.onPhoto} extraWidth={0} />
        </G>
      </Svg>
    </View>
  );
}

interface GuideLinesProps {
  side: number;
  color: string;
  extraWidth: number;
}

/** The origin is the center of the crop window. */
function GuideLines({ side, color, extraWidth }: GuideLinesProps): ReactElement {
  const edge = (CORNER_INSET - 0.5) * side;
  const armEnd = edge + CORNER_LENGTH * side;
  const radius = CORNER_RADIUS * side;
  const cornerPath = `M${edge} ${armEnd}V${edge + radius}a${radius} ${radius} 0 0 1 ${radius} ${-radius}H${armEnd}`;
  const tickPath = `M${(TARGET_RADIUS - TICK_HALF_LENGTH) * side} 0h${2 * TICK_HALF_LENGTH * side}`;

  return (
    <G
      fill="none"
      stroke={color}
      strokeLinecap="round"
      strokeWidth={TARGET_STROKE_WIDTH + extraWidth}
    >
      <Circle r={TARGET_RADIUS * side} />
      {QUARTER_TURNS_DEGREES.map((degrees) => (
        <G key={degrees} transform={`rotate(${degrees})`}>
          <Path d={cornerPath} strokeWidth={CORNER_STROKE_WIDTH + extraWidth} />
          <Path d={tickPath} />
        </G>
      ))}
    </G>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});
