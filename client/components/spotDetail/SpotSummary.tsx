import type { ReactElement } from "react";

import { AttentionPanel } from "@/components/attention/AttentionPanel";
import { EarlierWarningNote } from "@/components/attention/EarlierWarningNote";
import { LocationPhotoCard } from "@/components/location/LocationPhotoCard";
import { DateAnomalyNotice } from "@/components/photos/DateAnomalyNotice";
import { SymptomAdvice } from "@/components/symptoms/SymptomAdvice";
import { SymptomsCard } from "@/components/symptoms/SymptomsCard";
import { TrendCard } from "@/components/trend/TrendCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

import { BaselineNotices } from "./BaselineNotices";
import { PhotoPair } from "./PhotoPair";
import { RestrictionNotice } from "./RestrictionNotice";
import { SpotFactsCard } from "./SpotFactsCard";

interface SpotSummaryProps {
  detail: SpotDetail;
  onOpenPhoto: (photo: TimelinePhoto) => void;
}

/** Everything above the timeline. */
export function SpotSummary({ detail, onOpenPhoto }: SpotSummaryProps): ReactElement {
  const { spot, baseline, latestPhoto, assessment, currentSymptoms, symptoms } = detail;
  const misdatedPhoto = detail.photos.findLast(({ dateAnomaly }) => dateAnomaly !== null);

  return (
    <>
      <RestrictionNotice overview={detail} />
      {baseline && latestPhoto && assessment ? (
        <>
          <PhotoPair baseline={baseline} latestPhoto={latestPhoto} onOpenPhoto={onOpenPhoto} />
          <AttentionPanel attention={assessment.attention} photo={latestPhoto}>
            {assessment.earlierWarning && (
              <EarlierWarningNote warning={assessment.earlierWarning} />
            )}
            <SymptomAdvice kinds={currentSymptoms} />
          </AttentionPanel>
          {misdatedPhoto && (
            <DateAnomalyNotice
              photo={misdatedPhoto}
              onCheckDate={() => onOpenPhoto(misdatedPhoto)}
            />
          )}
          <BaselineNotices detail={detail} onOpenPhoto={onOpenPhoto} />
          <TrendCard detail={detail} />
        </>
      ) : (
        <>
          <SymptomAdvice kinds={currentSymptoms} />
          <EmptyState
            illustration="camera"
            title={SPOT_DETAIL_TEXT.noPhotosTitle}
            message={SPOT_DETAIL_TEXT.noPhotosMessage}
          />
        </>
      )}
      <SymptomsCard spotId={spot.id} symptoms={symptoms} />
      <SpotFactsCard overview={detail} />
      <LocationPhotoCard overview={detail} />
    </>
  );
}
