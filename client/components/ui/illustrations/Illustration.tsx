import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";

import { SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

import { ILLUSTRATION_SHAPES, type IllustrationName } from "./illustrationShapes";

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

export function Illustration({ name, size = SIZES.illustration }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const Shape = ILLUSTRATION_SHAPES[name];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Circle cx={100} cy={100} r={96} fill={colors.surface} />
        <G fill={colors.accentMuted}>
          <Circle cx={139} cy={27} r={5.5} />
          <Circle cx={27} cy={82} r={7.5} />
          <Circle cx={163} cy={148} r={9.5} />
          <Circle cx={64} cy={171} r={4.5} />
        </G>
        <G
          fill="none"
          stroke={colors.accent}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Shape colors={colors} />
        </G>
      </Svg>
    </View>
  );
}
