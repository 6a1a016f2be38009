import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { MOVE_PHOTO_TEXT } from "@/constants/text/photoDetail";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useSpotCreation } from "@/hooks/photos/useSpotCreation";
import { useSpotList } from "@/hooks/spots/queries";
import { useTheme } from "@/hooks/ui/useTheme";
import type { SpotOverview } from "@/types/spotViews";

import { StoredPhoto } from "./StoredPhoto";

interface SpotPickerSheetProps {
  isVisible: boolean;
  currentSpotId: string;
  /** Called after `onClose`, also for a spot that the user has just added. */
  onChoose: (spotId: string) => void;
  onClose: () => void;
}

/** Lists the other spots that take new photos, and offers a new one. */
export function SpotPickerSheet({
  isVisible,
  currentSpotId,
  onChoose,
  onClose,
}: SpotPickerSheetProps): ReactElement {
  const { data: overviews = [], error, refetch } = useSpotList();
  const addSpot = useSpotCreation(onChoose);
  const otherSpots = overviews.filter(
    ({ spot, photoRestriction }) => spot.id !== currentSpotId && photoRestriction === null,
  );

  function closeBefore(action: () => void): void {
    onClose();
    action();
  }

  const newSpotButton = (
    <Button
      icon="plus"
      variant="outline"
      label={MOVE_PHOTO_TEXT.newSpot}
      onPress={() => closeBefore(addSpot)}
    />
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={MOVE_PHOTO_TEXT.pickerTitle}
      footer={newSpotButton}
      onClose={onClose}
    >
      <ErrorNotice error={error} onRetry={() => void refetch()} />
      {error === null && otherSpots.length === 0 && (
        <AppText variant="small" color="textMuted">
          {MOVE_PHOTO_TEXT.noOtherSpots}
        </AppText>
      )}
      {otherSpots.map((overview) => (
        <SpotChoice
          key={overview.spot.id}
          overview={overview}
          onPress={() => closeBefore(() => onChoose(overview.spot.id))}
        />
      ))}
    </BottomSheet>
  );
}

interface SpotChoiceProps {
  overview: SpotOverview;
  onPress: () => void;
}

function SpotChoice({ overview, onPress }: SpotChoiceProps): ReactElement {
  const { colors } = useTheme();
  const { spot, latestPhoto, photoCount } = overview;
  const subtitle = MOVE_PHOTO_TEXT.formatSpotSubtitle(spot.spotNumber, photoCount);

  return (
    <SpringPressable aria-label={`${spot.label}, ${subtitle}`} onPress={onPress} style={styles.row}>
      {latestPhoto === null ? (
        <View style={[styles.thumbnail, { backgroundColor: colors.surfaceRaised }]}>
          <Icon name="camera" color="textMuted" />
        </View>
      ) : (
        <StoredPhoto photo={latestPhoto} size="thumbnail" style={styles.thumbnail} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{spot.label}</AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-right" size={SIZES.iconMedium} color="textMuted" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  thumbnail: {
    width: SIZES.thumbnailNarrow,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
