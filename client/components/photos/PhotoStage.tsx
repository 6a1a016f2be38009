import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { formatDate } from "@/constants/text/formats";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/ui/useIsNarrow";
import { useTheme } from "@/hooks/ui/useTheme";
import type { TimelinePhoto } from "@/types/spotViews";

import { PhotoPager } from "./PhotoPager";
import { StoredPhoto } from "./StoredPhoto";

/** The thumbnails on each side of the current one. */
const NEIGHBOR_COUNT = 2;

interface PhotoStageProps {
  /** Oldest first. */
  photos: TimelinePhoto[];
  index: number;
  spotLabel: string;
  onSelect: (photo: TimelinePhoto) => void;
}

/** The photo on black, across the whole screen, above the steps to the spot's other photos. */
export function PhotoStage(props: PhotoStageProps): ReactElement {
  const { photos, index, onSelect } = props;
  const { colors } = useTheme();
  const visibleCount = 2 * NEIGHBOR_COUNT + (useIsNarrow() ? 0 : 1);
  const startIndex = clamp(index - NEIGHBOR_COUNT, 0, Math.max(0, photos.length - visibleCount));

  return (
    <View style={[styles.stage, { backgroundColor: colors.cameraBackground }]}>
      <PhotoPager {...props} />
      {photos.length > 1 && (
        <View style={styles.strip}>
          <IconButton
            isRepeatable
            icon="chevron-left"
            color="onPhoto"
            label={PHOTO_DETAIL_TEXT.earlierPhoto}
            isDisabled={index === 0}
            onPress={() => onSelect(photos[index - 1])}
          />
          <View role="tablist" style={styles.thumbnails}>
            {photos.slice(startIndex, startIndex + visibleCount).map((photo, offset) => {
              const isSelected = startIndex + offset === index;
              return (
                <SpringPressable
                  key={photo.id}
                  role="tab"
                  aria-selected={isSelected}
                  aria-label={formatDate(photo.takenOn)}
                  onPress={() => onSelect(photo)}
                  style={[
                    styles.step,
                    { borderColor: colors[isSelected ? "onPhoto" : "transparent"] },
                  ]}
                >
                  <StoredPhoto photo={photo} size="thumbnail" style={styles.thumbnail} />
                </SpringPressable>
              );
            })}
          </View>
          <IconButton
            isRepeatable
            icon="chevron-right"
            color="onPhoto"
            label={PHOTO_DETAIL_TEXT.laterPhoto}
            isDisabled={index === photos.length - 1}
            onPress={() => onSelect(photos[index + 1])}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of `ScreenLayout`.
  stage: { marginHorizontal: -SPACING.gutter, marginTop: -SPACING.sm },
  strip: { flexDirection: "row", alignItems: "center", padding: SPACING.sm },
  thumbnails: { flex: 1, flexDirection: "row", justifyContent: "center" },
  step: {
    width: SIZES.touchTarget + SPACING.xs,
    padding: SPACING.xxs,
    borderWidth: SIZES.border,
    borderRadius: RADII.input,
  },
  thumbnail: { borderRadius: RADII.small },
});
