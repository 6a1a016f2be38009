import { parseISO } from "date-fns";
import { minBy, range } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/ui/AppText";
import { formatDate } from "@/constants/text/formats";
import { METRIC_TEXT } from "@/constants/text/metrics";
import { SPOT_DETAIL_TEXT, TREND_TEXT } from "@/constants/text/spotDetail";
import { SIZES, SPACING, TYPOGRAPHY } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import type { TrendPoint } from "@/lib/rules/trend/trendPoints";
import type { MetricKind } from "@/types/metric";

import { DateAxis } from "./DateAxis";
import { SELECTION_RADIUS, TrendCanvas } from "./TrendCanvas";
import { getTrendLayout } from "./trendLayout";

const VALUE_AXIS_WIDTHS: Record<MetricKind, number> = { area: 50, color: 36, border: 36, size: 64 };
const PLOT_HEIGHT = SIZES.chartHeight - SPACING.xxl;
const SCRUB_ACTIVATION_DISTANCE = 6;

interface TrendChartProps {
  kind: MetricKind;
  /** At least two, oldest first. */
  points: TrendPoint[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function TrendChart({
  kind,
  points,
  selectedIndex,
  onSelect,
}: TrendChartProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const axisWidth = VALUE_AXIS_WIDTHS[kind];
  const bounds = {
    left: axisWidth + SELECTION_RADIUS,
    right: width - SELECTION_RADIUS,
    top: SELECTION_RADIUS,
    bottom: PLOT_HEIGHT - SELECTION_RADIUS,
  };
  const layout = getTrendLayout(points, kind, bounds);

  function selectNearestPoint({ x }: { x: number }): void {
    onSelect(minBy(range(points.length), (index) => Math.abs(layout.points[index].x - x)) ?? 0);
  }

  const gesture = Gesture.Race(
    Gesture.Tap().runOnJS(true).onStart(selectNearestPoint),
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
      .onUpdate(selectNearestPoint),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={getChartLabel(points, kind)}
        onLayout={onLayout}
        style={styles.chart}
      >
        {width > 0 && (
          <>
            <TrendCanvas
              layout={layout}
              bounds={bounds}
              selectedIndex={selectedIndex}
              width={width}
              height={PLOT_HEIGHT}
            />
            {layout.valueTicks.map(({ value, y }) => (
              <AppText
                key={value}
                variant="caption"
                color="textMuted"
                align="right"
                maxFontSizeMultiplier={1}
                style={[
                  styles.valueLabel,
                  { width: axisWidth - SPACING.sm, top: y - TYPOGRAPHY.caption.lineHeight / 2 },
                ]}
              >
                {METRIC_TEXT[kind].formatValue(value)}
              </AppText>
            ))}
            <DateAxis
              start={parseISO(points[0].takenOn)}
              end={parseISO(points[points.length - 1].takenOn)}
              width={width - axisWidth}
            />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

/** The screen reader equivalent of the chart. */
function getChartLabel(points: TrendPoint[], kind: MetricKind): string {
  const { shortLabel, formatValue } = METRIC_TEXT[kind];
  const descriptions = points.map(({ takenOn, value, isUnverified }) => {
    const caveat = isUnverified ? `, ${SPOT_DETAIL_TEXT.distanceUnchecked}` : "";
    return `${formatDate(takenOn)}: ${formatValue(value)}${caveat}`;
  });
  return TREND_TEXT.formatChartLabel(shortLabel, descriptions);
}

const styles = StyleSheet.create({
  chart: { minHeight: SIZES.chartHeight, justifyContent: "space-between" },
  valueLabel: { position: "absolute", left: 0 },
});
