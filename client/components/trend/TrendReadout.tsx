import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ExplainedValue } from "@/components/ui/ExplainedValue";
import { Icon } from "@/components/ui/Icon";
import { formatDate } from "@/constants/text/formats";
import { METRIC_TEXT } from "@/constants/text/metrics";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { SIZES, SPACING } from "@/constants/theme";
import type { TrendPoint } from "@/lib/rules/trend/trendPoints";
import type { MetricKind } from "@/types/metric";

interface TrendReadoutProps {
  kind: MetricKind;
  point: TrendPoint;
}

export function TrendReadout({ kind, point }: TrendReadoutProps): ReactElement {
  const { label, explanation, formatValue } = METRIC_TEXT[kind];
  const value = formatValue(point.value);

  return (
    <ExplainedValue metric={{ label, value, explanation }} style={styles.readout}>
      <AppText variant="title" color={point.isUnverified ? "textMuted" : "textPrimary"}>
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted" style={styles.date}>
        {formatDate(point.takenOn)}
        {point.isUnverified && `\n${SPOT_DETAIL_TEXT.distanceUnchecked}`}
      </AppText>
      <Icon name="info" size={SIZES.iconMedium} color="textMuted" />
    </ExplainedValue>
  );
}

const styles = StyleSheet.create({
  readout: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
  date: { flex: 1 },
});
