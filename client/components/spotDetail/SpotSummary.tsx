import { type ReactElement, useState } from "react";

import { DateAnomalyNotice } from "@/components/photos/DateAnomalyNotice";
import { ScaleConflictNotice } from "@/components/photos/ScaleConflictNotice";
import { RemeasuredWarningNotice } from "@/components/remeasurement/RemeasuredWarningNotice";
import { LogSymptomsSheet } from "@/components/symptoms/LogSymptomsSheet";
import { SymptomBanner } from "@/components/symptoms/SymptomBanner";
import { SymptomsCard } from "@/components/symptoms/SymptomsCard";
import { TrendCard } from "@/components/trend/TrendCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListHeading } from "@/components/ui/ListHeading";
import { RemovalCard } from "@/components/visits/RemovalCard";
import { LocationCard } from "@/components/zones/LocationCard";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { SPOT_DETAIL_TEXT, TREND_TEXT } from "@/constants/text/spotDetail";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { BaselineNotices } from "./BaselineNotices";
import { LevelCard } from "./LevelCard";
import { NextSteps } from "./NextSteps";
import { PhotoPair } from "./PhotoPair";
import { PhotoStrip } from "./PhotoStrip";
import { RestrictionNotice } from "./RestrictionNotice";
import { SpotFactsCard } from "./SpotFactsCard";

interface SpotSummaryProps {
  detail: SpotDetail;
  onOpenPhoto: (photo: TimelinePhoto) => void;
}

/** Everything above the timeline. */
export function SpotSummary({ detail, onOpenPhoto }: SpotSummaryProps): ReactElement {
  const { spot, baseline, latestPhoto, photos, symptoms } = detail;
  const { isRemoved } = SPOT_STATUS_RULES[spot.status];
  const [isLoggingSymptoms, setIsLoggingSymptoms] = useState(false);
  const misdatedPhoto = photos.findLast(({ dateAnomaly }) => dateAnomaly !== null);
  const laterPhoto = detail.warningPhoto ?? latestPhoto;
  const hasHistory = photos.length >= 2;

  return (
    <>
      {!isRemoved && <RemeasuredWarningNotice spot={spot} />}
      {!isRemoved && <RestrictionNotice overview={detail} />}
      {baseline && laterPhoto && (
        <PhotoPair
          baseline={baseline}
          laterPhoto={laterPhoto}
          isLatest={laterPhoto === latestPhoto}
          onOpenPhoto={onOpenPhoto}
        />
      )}
      {isRemoved ? <RemovalCard removal={detail.lastVisit} /> : <SpotLevel detail={detail} />}
      {misdatedPhoto && (
        <DateAnomalyNotice photo={misdatedPhoto} onCheckDate={() => onOpenPhoto(misdatedPhoto)} />
      )}
      {!isRemoved && <BaselineNotices detail={detail} onOpenPhoto={onOpenPhoto} />}
      <ScaleConflictNotice detail={detail} />
      {hasHistory && <PhotoStrip detail={detail} onOpenPhoto={onOpenPhoto} />}
      {!isRemoved && <NextSteps detail={detail} onLogSymptoms={() => setIsLoggingSymptoms(true)} />}
      {hasHistory && <ListHeading title={TREND_TEXT.metricLabel} />}
      {hasHistory && <TrendCard detail={detail} />}
      {!isRemoved && <SymptomsCard symptoms={symptoms} onLog={() => setIsLoggingSymptoms(true)} />}
      <SpotFactsCard overview={detail} />
      <LocationCard overview={detail} />
      <LogSymptomsSheet
        spotId={spot.id}
        isVisible={isLoggingSymptoms}
        onClose={() => setIsLoggingSymptoms(false)}
      />
    </>
  );
}

/** A symptom comes before a level that is no warning, so that the level cannot reassure first. */
function SpotLevel({ detail }: { detail: SpotDetail }): ReactElement {
  const { assessment, baseline, latestPhoto, currentSymptoms } = detail;
  const symptomAdvice = <SymptomBanner kinds={currentSymptoms} />;
  const hasWarning = Boolean(assessment?.warning);

  return (
    <>
      {!hasWarning && symptomAdvice}
      {assessment && baseline && latestPhoto ? (
        <LevelCard
          assessment={assessment}
          baseline={baseline}
          latestPhoto={latestPhoto}
          lastVisit={detail.lastVisit}
          nextPhotoAt={detail.isOverdue ? null : detail.nextReminderAt}
        />
      ) : (
        <EmptyState
          illustration="camera"
          title={SPOT_DETAIL_TEXT.noPhotosTitle}
          message={SPOT_DETAIL_TEXT.noPhotosMessage}
        />
      )}
      {hasWarning && symptomAdvice}
    </>
  );
}
