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
  laterPhoto: TimelinePhoto;
  /** False when `laterPhoto` is the photo behind a carried-over warning. */
  isLatest: boolean;
  onOpenPhoto: (photo: TimelinePhoto) => void;
}

/** The baseline beside `laterPhoto`, or alone when they are the same. */
export function PhotoPair({
  baseline,
  laterPhoto,
  isLatest,
  onOpenPhoto,
}: PhotoPairProps): ReactElement {
  if (laterPhoto.isBaseline) {
    return (
      <PairPhoto
        photo={baseline}
        name={SPOT_DETAIL_TEXT.baseline}
        matrix={getPhotoFraming(baseline, SINGLE_PHOTO_ASPECT_RATIO)}
        aspectRatio={SINGLE_PHOTO_ASPECT_RATIO}
        onPress={onOpenPhoto}
      />
    );
  }

  const alignment = laterPhoto.comparison?.alignment ?? null;
  const framing = framePair({ earlier: baseline, later: laterPhoto }, alignment, 1);
  return (
    <View style={styles.container}>
      <View style={styles.pair}>
        <View style={styles.cell}>
          <PairPhoto
            photo={baseline}
            name={SPOT_DETAIL_TEXT.baseline}
            matrix={framing.earlier}
            aspectRatio={1}
            onPress={onOpenPhoto}
          />
        </View>
        <View style={styles.cell}>
          <PairPhoto
            photo={laterPhoto}
            name={isLatest ? SPOT_DETAIL_TEXT.latest : SPOT_DETAIL_TEXT.flagged}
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
  name: string;
  matrix: AffineMatrix;
  aspectRatio: number;
  onPress: (photo: TimelinePhoto) => void;
}

function PairPhoto({ photo, name, matrix, aspectRatio, onPress }: PairPhotoProps): ReactElement {
  const date = formatDate(photo.takenOn);

  return (
    <SpringPressable
      aria-label={SPOT_DETAIL_TEXT.formatPhotoLabel(name, date)}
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
