import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ComparedPhoto } from "@/components/compare/ComparedPhoto";
import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { IconLabel } from "@/components/ui/IconLabel";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { COMPARE_TEXT } from "@/constants/text/compare";
import { formatDate } from "@/constants/text/formats";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { RADII, SPACING } from "@/constants/theme";
import { framePair, getPhotoFraming } from "@/lib/rules/compare/pairFraming";
import type { AffineMatrix } from "@/types/services";
import type { TimelinePhoto } from "@/types/spotViews";

const SINGLE_PHOTO_ASPECT_RATIO = 1.6;

interface PhotoPairProps {
  baseline: TimelinePhoto;
  latestPhoto: TimelinePhoto;
  onOpenPhoto: (photo: TimelinePhoto) => void;
}

/** The baseline beside the latest photo, or alone while it is the latest. */
export function PhotoPair({ baseline, latestPhoto, onOpenPhoto }: PhotoPairProps): ReactElement {
  if (latestPhoto.isBaseline) {
    return (
      <PairPhoto
        photo={baseline}
        matrix={getPhotoFraming(baseline, SINGLE_PHOTO_ASPECT_RATIO)}
        aspectRatio={SINGLE_PHOTO_ASPECT_RATIO}
        onPress={onOpenPhoto}
      />
    );
  }

  const alignment = latestPhoto.comparison?.alignment ?? null;
  const framing = framePair({ earlier: baseline, later: latestPhoto }, alignment, 1);
  return (
    <View style={styles.container}>
      <View style={styles.pair}>
        <View style={styles.cell}>
          <PairPhoto
            photo={baseline}
            matrix={framing.earlier}
            aspectRatio={1}
            onPress={onOpenPhoto}
          />
        </View>
        <View style={styles.cell}>
          <PairPhoto
            photo={latestPhoto}
            matrix={framing.later}
            aspectRatio={1}
            onPress={onOpenPhoto}
          />
        </View>
      </View>
      {alignment === null && (
        <IconLabel icon="maximize-2" text={COMPARE_TEXT.notToScale} style={styles.scaleNote} />
      )}
    </View>
  );
}

interface PairPhotoProps {
  photo: TimelinePhoto;
  matrix: AffineMatrix;
  aspectRatio: number;
  onPress: (photo: TimelinePhoto) => void;
}

function PairPhoto({ photo, matrix, aspectRatio, onPress }: PairPhotoProps): ReactElement {
  const role = photo.isBaseline ? SPOT_DETAIL_TEXT.baseline : SPOT_DETAIL_TEXT.latest;
  const date = formatDate(photo.takenOn);

  return (
    <SpringPressable
      aria-label={SPOT_DETAIL_TEXT.formatPhotoLabel(role, date)}
      onPress={() => onPress(photo)}
      style={[styles.photo, { aspectRatio }]}
    >
      <ComparedPhoto photo={photo} matrix={matrix} />
      <PhotoCaption text={date} style={styles.caption} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  pair: { flexDirection: "row", gap: SPACING.sm },
  cell: { flex: 1 },
  photo: { borderRadius: RADII.row, overflow: "hidden" },
  caption: { left: SPACING.sm, right: SPACING.xs, bottom: SPACING.sm },
  scaleNote: { alignSelf: "center" },
});
