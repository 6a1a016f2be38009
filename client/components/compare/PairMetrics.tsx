import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconLabel } from "@/components/ui/IconLabel";
import { type Metric, MetricCard } from "@/components/ui/MetricCard";
import { ATTENTION_TEXT, getReasonText } from "@/constants/text/attention";
import { COMPARE_TEXT } from "@/constants/text/compare";
import {
  formatAreaChange,
  formatColorDifference,
  formatInterval,
  formatMillimeters,
  formatSignedDecimal,
  MISSING_VALUE,
} from "@/constants/text/formats";
import { METRIC_TEXT } from "@/constants/text/metrics";
import { SPACING } from "@/constants/theme";
import { getIrregularityChange, isPairMeasurable } from "@/lib/rules/compare/comparedPair";
import type { Comparison } from "@/types/analysis";
import type { ComparedPair } from "@/types/compare";

interface PairMetricsProps {
  pair: ComparedPair;
  comparison: Comparison;
}

export function PairMetrics({ pair, comparison }: PairMetricsProps): ReactElement {
  const isMeasurable = isPairMeasurable(pair, comparison);
  const metrics = buildMetrics(pair, comparison).map((metric) =>
    isMeasurable ? metric : { ...metric, value: MISSING_VALUE },
  );

  return (
    <MetricCard metrics={metrics}>
      <View style={styles.notes}>
        <IconLabel
          icon="calendar"
          text={formatInterval(pair.earlier.takenOn, pair.later.takenOn)}
        />
        {isMeasurable ? (
          <MeasurementNotes pair={pair} comparison={comparison} />
        ) : (
          <IconLabel icon="alert-triangle" color="moderate" text={COMPARE_TEXT.unmeasurable} />
        )}
        <IconLabel icon="shield" text={ATTENTION_TEXT.disclaimer} />
      </View>
    </MetricCard>
  );
}

function MeasurementNotes({ pair, comparison }: PairMetricsProps): ReactElement {
  const { earlier, later } = pair;
  const verifiedText = comparison.alignment ? COMPARE_TEXT.aligned : COMPARE_TEXT.scaledByReference;

  return (
    <>
      {(earlier.values.size !== null || later.values.size !== null) && (
        <IconLabel
          icon="maximize-2"
          text={COMPARE_TEXT.formatDiameters(
            formatMillimeters(earlier.values.size),
            formatMillimeters(later.values.size),
          )}
        />
      )}
      {comparison.hasLocalDarkening && (
        <IconLabel icon="eye" color="moderate" text={getReasonText({ kind: "localDarkening" })} />
      )}
      {comparison.hasSpread && (
        <IconLabel icon="eye" color="moderate" text={getReasonText({ kind: "spread" })} />
      )}
      {(earlier.measurement.isTraced || later.measurement.isTraced) && (
        <IconLabel icon="edit-3" text={ATTENTION_TEXT.traced} />
      )}
      {comparison.isScaleVerified ? (
        <IconLabel icon="info" text={verifiedText} />
      ) : (
        <IconLabel icon="alert-triangle" color="moderate" text={COMPARE_TEXT.unverified} />
      )}
    </>
  );
}

function buildMetrics(pair: ComparedPair, comparison: Comparison): Metric[] {
  const irregularityChange = getIrregularityChange(pair);
  return [
    {
      label: METRIC_TEXT.area.label,
      value: formatAreaChange(comparison.relativeAreaPct),
      explanation: COMPARE_TEXT.areaExplanation,
    },
    {
      label: METRIC_TEXT.color.label,
      value: formatColorDifference(comparison.colorDeltaE),
      explanation: COMPARE_TEXT.colorExplanation,
    },
    {
      label: METRIC_TEXT.border.label,
      value:
        irregularityChange === null ? MISSING_VALUE : formatSignedDecimal(irregularityChange, 2),
      explanation: COMPARE_TEXT.borderExplanation,
    },
  ];
}

const styles = StyleSheet.create({ notes: { gap: SPACING.sm } });
