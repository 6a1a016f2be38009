import type { ReactElement } from "react";

import { QualityBars } from "@/components/attention/QualityBars";
import { IconLabel } from "@/components/ui/IconLabel";
import { type Metric, MetricCard } from "@/components/ui/MetricCard";
import { BORDER_TREND_LABELS } from "@/constants/text/attention";
import { DISTANCE_UNCHECKED_NOTE, METRIC_TEXT } from "@/constants/text/metrics";
import { REVIEW_TEXT } from "@/constants/text/review";
import type { DraftPreview } from "@/lib/operations/review/previewDraft";
import type { Comparison } from "@/types/analysis";
import type { MetricKind } from "@/types/metric";

export function ReviewMetrics({ preview }: { preview: DraftPreview }): ReactElement {
  const { measurement, comparison } = preview.photo;
  const hasAreaChange = preview.photo.values.area !== null;

  return (
    <MetricCard metrics={getMetrics(preview)}>
      <QualityBars
        confidence={measurement.contourConfidence}
        comparability={comparison?.comparability ?? null}
        isTraced={measurement.isTraced}
      />
      {comparison !== null && hasAreaChange && (
        <IconLabel icon="info" text={getDistanceNote(comparison)} />
      )}
    </MetricCard>
  );
}

function getMetrics({ photo, borderTrend }: DraftPreview): Metric[] {
  const { values } = photo;

  function createMetric(kind: MetricKind): Metric {
    return { ...METRIC_TEXT[kind], value: METRIC_TEXT[kind].formatValue(values[kind]) };
  }

  if (photo.isBaseline) return [createMetric("border"), createMetric("size")];

  const isInBorderTrend = borderTrend !== "insufficient" && values.border !== null;
  const borderTrendMetric = {
    label: METRIC_TEXT.border.label,
    value: BORDER_TREND_LABELS[borderTrend],
    explanation: REVIEW_TEXT.borderTrendExplanation,
  };
  return [
    createMetric("area"),
    createMetric("color"),
    isInBorderTrend ? borderTrendMetric : createMetric("border"),
    ...(values.size === null ? [] : [createMetric("size")]),
  ];
}

function getDistanceNote({ isScaleVerified, alignment }: Comparison): string {
  if (!isScaleVerified) return DISTANCE_UNCHECKED_NOTE;
  return alignment === null ? REVIEW_TEXT.distanceCheckedByScale : REVIEW_TEXT.distanceChecked;
}
