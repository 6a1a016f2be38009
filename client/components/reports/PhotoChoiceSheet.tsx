import { xor } from "es-toolkit";
import type { ReactElement } from "react";

import { PhotoChoiceTile } from "@/components/photos/PhotoChoiceTile";
import { PhotoTileGrid } from "@/components/photos/PhotoTileGrid";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ErrorState } from "@/components/ui/ErrorState";
import { Notice } from "@/components/ui/Notice";
import { ListSkeleton } from "@/components/ui/Skeleton";
import { getAttentionLabel } from "@/constants/text/attention";
import { COMMON_TEXT } from "@/constants/text/common";
import { REPORT_BUILDER_TEXT } from "@/constants/text/reports";
import type { SpotChoice } from "@/hooks/reports/useReportSelection";
import { useSpotDetail } from "@/hooks/spots/queries";
import type { TimelinePhoto } from "@/types/spotViews";

interface PhotoChoiceSheetProps {
  isVisible: boolean;
  choice: SpotChoice;
  onChange: (photoIds: string[]) => void;
  onClose: () => void;
}

export function PhotoChoiceSheet({
  isVisible,
  choice,
  onChange,
  onClose,
}: PhotoChoiceSheetProps): ReactElement {
  const { overview, photoIds, requiredPhotoIds } = choice;
  const { data: detail, error, refetch } = useSpotDetail(overview.spot.id);

  function renderTile(photo: TimelinePhoto): ReactElement {
    return (
      <PhotoChoiceTile
        photo={photo}
        caption={getCaption(photo, choice)}
        isChecked={photoIds.includes(photo.id)}
        isDisabled={requiredPhotoIds.includes(photo.id)}
        onToggle={() => onChange(xor(photoIds, [photo.id]))}
      />
    );
  }

  const header =
    requiredPhotoIds.length === 0 ? null : (
      <Notice message={REPORT_BUILDER_TEXT.earliestExplanation} />
    );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={overview.spot.label}
      isScrollable={!detail}
      onClose={onClose}
      footer={<Button label={COMMON_TEXT.done} onPress={onClose} />}
    >
      {detail && <PhotoTileGrid photos={detail.photos} renderTile={renderTile} header={header} />}
      {!detail && error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {!detail && !error && <ListSkeleton rowCount={1} />}
    </BottomSheet>
  );
}

function getCaption(
  photo: TimelinePhoto,
  { overview, requiredPhotoIds }: SpotChoice,
): string | null {
  if (photo.isBaseline) return REPORT_BUILDER_TEXT.baseline;
  const warning = overview.assessment?.earlierWarning;
  if (photo.id === warning?.photoId) return getAttentionLabel(warning.attention);
  if (photo.id === overview.latestPhoto?.id) return REPORT_BUILDER_TEXT.latest;
  return requiredPhotoIds.includes(photo.id) ? REPORT_BUILDER_TEXT.earliest : null;
}
