import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { COMMON_TEXT } from "@/constants/text/common";
import { formatDate } from "@/constants/text/formats";
import { MARK_REVIEW_TEXT } from "@/constants/text/marks";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import type { Point } from "@/types/geometry";
import type { CheckedZonePhoto, Mark } from "@/types/zone";

import { GridRow } from "./GridRow";
import { SkinCrop } from "./SkinCrop";
import { ZoneCanvas } from "./ZoneCanvas";

const OVERVIEW_HEIGHT_FRACTION = 0.3;

/** One mark beside the same skin in the earlier photo, and its position in the whole photo. */
export function MarkQuestion({
  mark,
  photos,
}: {
  mark: Mark;
  photos: CheckedZonePhoto[];
}): ReactElement {
  const photo = photos.find(({ id }) => id === mark.zonePhotoId);
  const earlierPhoto = photos.find(({ id }) => id === mark.earlierPhotoId);

  return (
    <>
      <AppText role="heading" variant="title">
        {MARK_REVIEW_TEXT.question}
      </AppText>
      <GridRow
        columnCount={2}
        cells={[
          <DatedCrop
            key="earlier"
            photo={earlierPhoto}
            center={mark.earlierPosition}
            kind="earlier"
          />,
          <DatedCrop key="later" photo={photo} center={mark.position} kind="mark" />,
        ]}
      />
      {photo?.isFileMissing === false && (
        <ZoneCanvas
          photo={photo}
          label={MARK_REVIEW_TEXT.overviewLabel}
          heightFraction={OVERVIEW_HEIGHT_FRACTION}
          markers={[{ id: mark.id, point: mark.position, kind: "mark", badge: "?" }]}
        />
      )}
      <AppText variant="small" color="textMuted">
        {MARK_REVIEW_TEXT.advice}
      </AppText>
    </>
  );
}

interface DatedCropProps {
  /** Undefined once the photo is deleted. */
  photo: CheckedZonePhoto | undefined;
  center: Point;
  kind: "earlier" | "mark";
}

function DatedCrop({ photo, center, kind }: DatedCropProps): ReactElement {
  if (photo === undefined || photo.isFileMissing) {
    return (
      <Card style={styles.placeholder}>
        <Icon name="image" size={SIZES.iconLarge} color="textMuted" />
        <AppText variant="captionStrong" color="textMuted" align="center">
          {photo ? COMMON_TEXT.photoMissing : MARK_REVIEW_TEXT.earlierPhotoDeleted}
        </AppText>
      </Card>
    );
  }

  const date = formatDate(photo.takenOn);
  const label =
    kind === "mark"
      ? MARK_REVIEW_TEXT.formatLaterLabel(date)
      : MARK_REVIEW_TEXT.formatEarlierLabel(date);
  return (
    <SkinCrop photo={photo} center={center} kind={kind} label={label}>
      <PhotoCaption text={date} />
    </SkinCrop>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.sm,
    borderRadius: RADII.row,
  },
});
