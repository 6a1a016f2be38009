import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { useTheme } from "@/hooks/ui/useTheme";

export function AppLogo({ size = 72 }: { size?: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={colors.brand} />
        <Circle
          cx={50}
          cy={50}
          r={30}
          fill="none"
          stroke={colors.brandAccent}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeDasharray="31.1 16"
          strokeDashoffset={-8}
        />
        <Path
          fill={colors.onPhoto}
          d="M49 38c7-1 13 4 13 11 0 8-5 13-12 13-8 0-12-5-12-11s4-12 11-13z"
        />
      </Svg>
    </View>
  );
}
