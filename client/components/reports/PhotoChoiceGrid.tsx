import { xor } from "es-toolkit";
import type { ReactElement } from "react";

import { ErrorState } from "@/components/ErrorState";
import { Notice } from "@/components/Notice";
import { PhotoChoiceTile, PhotoTileGrid } from "@/components/PhotoChoiceTile";
import { ListSkeleton } from "@/components/Skeleton";
import { REPORT_BUILDER_TEXT } from "@/constants/text/reports";
import { useSpotDetail } from "@/hooks/queries/spots";
import type { SpotChoice } from "@/hooks/useReportSelection";
import type { TimelinePhoto } from "@/types/spotViews";

interface PhotoChoiceGridProps {
  choice: SpotChoice;
  onChange: (photoIds: string[]) => void;
}

export function PhotoChoiceGrid({ choice, onChange }: PhotoChoiceGridProps): ReactElement {
  const { overview, photoIds, requiredPhotoIds } = choice;
  const { data: detail, error, refetch } = useSpotDetail(overview.spot.id);

  if (detail === undefined) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <ListSkeleton rowCount={1} />
    );
  }

  return (
    <>
      <PhotoTileGrid>
        {detail.photos.map((photo) => (
          <PhotoChoiceTile
            key={photo.id}
            photo={photo}
            caption={getCaption(photo, choice)}
            isChecked={photoIds.includes(photo.id)}
            isDisabled={requiredPhotoIds.includes(photo.id)}
            onToggle={() => onChange(xor(photoIds, [photo.id]))}
          />
        ))}
      </PhotoTileGrid>
      {requiredPhotoIds.length > 0 && <Notice message={REPORT_BUILDER_TEXT.earliestExplanation} />}
    </>
  );
}

function getCaption(
  photo: TimelinePhoto,
  { overview, requiredPhotoIds }: SpotChoice,
): string | null {
  if (photo.isBaseline) return REPORT_BUILDER_TEXT.baseline;
  if (photo.id === overview.latestPhoto?.id) return REPORT_BUILDER_TEXT.latest;
  return requiredPhotoIds.includes(photo.id) ? REPORT_BUILDER_TEXT.earliest : null;
}
