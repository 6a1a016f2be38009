import type { ReactElement } from "react";

import { AttentionPanel } from "@/components/attention/AttentionPanel";
import { EarlierWarningNote } from "@/components/attention/EarlierWarningNote";
import { QualityBars } from "@/components/attention/QualityBars";
import { SymptomAdvice } from "@/components/symptoms/SymptomAdvice";
import { IconLabel } from "@/components/ui/IconLabel";
import { MetricCard } from "@/components/ui/MetricCard";
import { Notice } from "@/components/ui/Notice";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { DISTANCE_UNCHECKED_NOTE, METRIC_TEXT } from "@/constants/text/metrics";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { isAreaUnverified } from "@/lib/rules/attention/metricValues";
import { METRIC_KINDS } from "@/types/metric";
import type { SpotOverview, TimelinePhoto } from "@/types/spotViews";

interface PhotoMeasurementsProps {
  photo: TimelinePhoto;
  overview: SpotOverview;
}

export function PhotoMeasurements({ photo, overview }: PhotoMeasurementsProps): ReactElement {
  const { measurement, comparison, attention, values } = photo;
  const warning = overview.assessment?.warning;
  const hasAdvice = !SPOT_STATUS_RULES[overview.spot.status].isRemoved;
  const spotAdvice = (
    <>
      {warning && warning.photoId !== photo.id && <EarlierWarningNote warning={warning} />}
      <SymptomAdvice kinds={overview.currentSymptoms} />
    </>
  );
  const metrics = METRIC_KINDS.filter((kind) => kind !== "size" || values.size !== null).map(
    (kind) => ({ ...METRIC_TEXT[kind], value: METRIC_TEXT[kind].formatValue(values[kind]) }),
  );

  return (
    <>
      {attention === null ? (
        <>
          <Notice message={PHOTO_DETAIL_TEXT.beforeBaseline} />
          <SymptomAdvice kinds={overview.currentSymptoms} />
        </>
      ) : (
        <AttentionPanel attention={attention} photo={photo} hasAdvice={hasAdvice}>
          {hasAdvice && spotAdvice}
        </AttentionPanel>
      )}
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
    </>
  );
}
