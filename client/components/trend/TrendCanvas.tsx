import { Canvas, Circle, Group, Line, Path } from "@shopify/react-native-skia";
import type { ReactElement } from "react";

import { useTheme } from "@/hooks/ui/useTheme";

import type { PlotBounds, TrendLayout } from "./trendLayout";

const LINE_WIDTH = 2.5;
const POINT_RADIUS = 4.5;
const HOLLOW_RADIUS = 2.5;
export const SELECTION_RADIUS = 10;
const AREA_OPACITY = 0.1;
const SELECTION_OPACITY = 0.2;

interface TrendCanvasProps {
  layout: TrendLayout;
  bounds: PlotBounds;
  selectedIndex: number;
  width: number;
  height: number;
}

export function TrendCanvas({
  layout: { points, valueTicks, originY },
  bounds,
  selectedIndex,
  width,
  height,
}: TrendCanvasProps): ReactElement {
  const { colors } = useTheme();
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join("L")}`;
  const areaPath = `${linePath}V${originY}H${points[0].x}Z`;
  const selectedPoint = points[selectedIndex];

  return (
    <Canvas style={{ width, height }}>
      {valueTicks.map(({ value, y }) => (
        <Line
          key={value}
          p1={{ x: bounds.left - SELECTION_RADIUS, y }}
          p2={{ x: width, y }}
          color={colors.divider}
          strokeWidth={1}
        />
      ))}
      <Path path={areaPath} color={colors.accent} opacity={AREA_OPACITY} />
      <Path
        path={linePath}
        color={colors.accent}
        style="stroke"
        strokeWidth={LINE_WIDTH}
        strokeJoin="round"
      />
      <Circle
        cx={selectedPoint.x}
        cy={selectedPoint.y}
        r={SELECTION_RADIUS}
        color={colors.accent}
        opacity={SELECTION_OPACITY}
      />
      {points.map(({ x, y, isUnverified }, index) => (
        <Group key={index}>
          <Circle cx={x} cy={y} r={POINT_RADIUS} color={colors.accent} />
          {isUnverified && <Circle cx={x} cy={y} r={HOLLOW_RADIUS} color={colors.surface} />}
        </Group>
      ))}
    </Canvas>
  );
}
