import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import type { Metric } from "@/components/ui/ExplainedValue";
import { IconLabel } from "@/components/ui/IconLabel";
import { MetricCard } from "@/components/ui/MetricCard";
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
import { useTheme } from "@/hooks/ui/useTheme";
import { listLocalFindings } from "@/lib/rules/attention/findings";
import {
  getIrregularityChange,
  getPairChanges,
  isPairMeasurable,
} from "@/lib/rules/compare/comparedPair";
import type { Comparison } from "@/types/analysis";
import type { ComparedPair } from "@/types/compare";

interface PairMetricsProps {
  pair: ComparedPair;
  comparison: Comparison;
  isAtSameScale: boolean;
}

export function PairMetrics({ pair, comparison, isAtSameScale }: PairMetricsProps): ReactElement {
  const { colors } = useTheme();
  const isMeasurable = isPairMeasurable(pair, comparison);
  const interval = formatInterval(pair.earlier.takenOn, pair.later.takenOn);

  return (
    <MetricCard metrics={buildMetrics(pair, isMeasurable ? comparison : null)}>
      <AppText variant="caption" color="textMuted" align="center">
        {isAtSameScale ? COMPARE_TEXT.formatSameScale(interval) : interval}
      </AppText>
      <View style={[styles.notes, { borderColor: colors.divider }]}>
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

function MeasurementNotes({
  pair,
  comparison,
}: Omit<PairMetricsProps, "isAtSameScale">): ReactElement {
  const { earlier, later } = pair;
  const verifiedText = comparison.alignment ? COMPARE_TEXT.aligned : COMPARE_TEXT.scaledByReference;

  return (
    <>
      {listLocalFindings(comparison).map((kind) => (
        <IconLabel
          key={kind}
          icon="eye"
          variant="captionStrong"
          color="moderate"
          text={getReasonText({ kind })}
        />
      ))}
      {(earlier.values.size !== null || later.values.size !== null) && (
        <IconLabel
          icon="maximize-2"
          text={COMPARE_TEXT.formatDiameters(
            formatMillimeters(earlier.values.size),
            formatMillimeters(later.values.size),
          )}
        />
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

/** A null `comparison` gives every metric without a value. */
function buildMetrics(pair: ComparedPair, comparison: Comparison | null): Metric[] {
  const changes = comparison && getPairChanges(pair, comparison);
  const colorDeltaE = comparison?.colorDeltaE ?? null;
  const irregularityChange = comparison && getIrregularityChange(pair);

  return [
    {
      label:
        comparison?.isScaleVerified === false ? COMPARE_TEXT.uncheckedArea : METRIC_TEXT.area.label,
      value: formatAreaChange(comparison?.relativeAreaPct ?? null),
      explanation: COMPARE_TEXT.areaExplanation,
    },
    {
      ...describeChange(
        METRIC_TEXT.color.shortLabel,
        colorDeltaE === null ? null : formatColorDifference(colorDeltaE),
        changes?.hasColorChange,
      ),
      explanation: COMPARE_TEXT.colorExplanation,
    },
    {
      ...describeChange(
        METRIC_TEXT.border.shortLabel,
        irregularityChange === null ? null : formatSignedDecimal(irregularityChange, 2),
        changes?.hasBorderChange,
      ),
      explanation: COMPARE_TEXT.borderExplanation,
    },
  ];
}

/** A unitless number goes into the label, below a word. "Similar" needs a measured number. */
function describeChange(
  name: string,
  numberText: string | null,
  hasChanged = false,
): Pick<Metric, "label" | "value"> {
  const unchangedValue = numberText === null ? MISSING_VALUE : COMPARE_TEXT.similar;
  return {
    label: compact([name, numberText]).join(" · "),
    value: hasChanged ? COMPARE_TEXT.changed : unchangedValue,
  };
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1 },
});
