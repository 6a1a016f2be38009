import type { ReactElement } from "react";

import { AttentionPanel } from "@/components/attention/AttentionPanel";
import { IconLabel } from "@/components/IconLabel";
import { MetricCard } from "@/components/MetricCard";
import { Notice } from "@/components/Notice";
import { QualityBars } from "@/components/QualityBars";
import { DISTANCE_UNCHECKED_NOTE, METRIC_TEXT } from "@/constants/text/metrics";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { getMetricValues, isAreaUnverified } from "@/lib/rules/metricValues";
import { METRIC_KINDS } from "@/types/metric";
import type { TimelinePhoto } from "@/types/spotViews";

export function PhotoMeasurements({ photo }: { photo: TimelinePhoto }): ReactElement {
  const { measurement, comparison, attention } = photo;
  // For the baseline, "0%" would read as a measured absence of change.
  const values = {
    ...getMetricValues(photo),
    ...(photo.isBaseline && { area: null, color: null }),
  };
  const metrics = METRIC_KINDS.filter((kind) => kind !== "size" || values.size !== null).map(
    (kind) => ({ ...METRIC_TEXT[kind], value: METRIC_TEXT[kind].formatValue(values[kind]) }),
  );

  return (
    <>
      <MetricCard metrics={metrics}>
        {values.area !== null && isAreaUnverified(photo) && (
          <IconLabel icon="info" text={DISTANCE_UNCHECKED_NOTE} />
        )}
        {attention === null && (
          <QualityBars
            confidence={measurement.contourConfidence}
            comparability={comparison?.comparability ?? null}
            isTraced={measurement.isTraced}
          />
        )}
      </MetricCard>
      {attention === null ? (
        <Notice message={PHOTO_DETAIL_TEXT.beforeBaseline} />
      ) : (
        <AttentionPanel attention={attention} photo={photo} />
      )}
    </>
  );
}
