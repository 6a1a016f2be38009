import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import { ContourOverlay } from "@/components/photos/ContourOverlay";
import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { ScaleBar } from "@/components/photos/ScaleBar";
import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { formatDate, formatPhotoDate } from "@/constants/text/formats";
import { REVIEW_TEXT } from "@/constants/text/review";
import { RADII, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { Review } from "@/hooks/review/useReview";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";

import { BusyCaption } from "./BusyCaption";
import { ShotImage } from "./ShotImage";

/** The new photo, beside its spot's baseline if there is one. */
export function ReviewPhotos({ review }: { review: Review }): ReactElement {
  const { baseline } = review;

  return (
    <View style={styles.row}>
      {baseline !== null && (
        <View style={styles.cell}>
          <StoredPhoto
            photo={baseline}
            size="full"
            label={REVIEW_TEXT.baselineLabel}
            style={styles.frame}
          >
            <PhotoCaption text={REVIEW_TEXT.baseline} corner="topLeft" />
            <PhotoCaption text={formatDate(baseline.takenOn)} />
          </StoredPhoto>
        </View>
      )}
      <View style={styles.cell}>
        <DraftPhoto review={review} />
      </View>
    </View>
  );
}

/** Draws the shot from memory, so that it shows before it is encoded and when the disk is full. */
function DraftPhoto({ review }: { review: Review }): ReactElement {
  const { clock } = useServices();
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutSize();
  const { crop } = review.edits;
  const sharedCrop = useDerivedValue(() => crop);
  const { takenAt } = review.form.values;
  const photo = review.preview?.photo;

  return (
    <View onLayout={onLayout} style={[styles.frame, { backgroundColor: colors.surfaceRaised }]}>
      <ShotImage
        shot={review.target.shot}
        crop={sharedCrop}
        cropSide={width}
        label={REVIEW_TEXT.photoLabel}
      />
      {photo && (
        <ContourOverlay
          contours={[{ points: photo.measurement.contour }]}
          label={REVIEW_TEXT.contourLabel}
        />
      )}
      {photo && photo.frameWidthMm !== null && <ScaleBar frameWidthMm={photo.frameWidthMm} />}
      {!photo && review.measurementError === null && <BusyCaption text={REVIEW_TEXT.measuring} />}
      {takenAt && <PhotoCaption text={formatPhotoDate(takenAt, clock.getNow())} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  cell: { flex: 1 },
  frame: { aspectRatio: 1, borderRadius: RADII.row, overflow: "hidden" },
});
