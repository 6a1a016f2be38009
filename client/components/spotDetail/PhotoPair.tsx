import { isSameYear, parseISO } from "date-fns";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { formatDate, formatMonth, formatShortDate } from "@/constants/text/formats";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { MAX_COMPACT_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useIsNarrow } from "@/hooks/ui/useIsNarrow";
import { useTheme } from "@/hooks/ui/useTheme";
import type { TimelinePhoto } from "@/types/spotViews";

interface PhotoPairProps {
  baseline: TimelinePhoto;
  latestPhoto: TimelinePhoto;
  onOpenPhoto: (photo: TimelinePhoto) => void;
}

export function PhotoPair({ baseline, latestPhoto, onOpenPhoto }: PhotoPairProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.pair}>
      <View style={styles.cell}>
        <PairPhoto photo={baseline} title={SPOT_DETAIL_TEXT.baseline} onPress={onOpenPhoto} />
      </View>
      <View style={styles.cell}>
        {latestPhoto.isBaseline ? (
          <View style={[styles.placeholder, { borderColor: colors.divider }]}>
            <Icon name="clock" size={SIZES.iconLarge} color="textMuted" />
            <AppText
              variant="caption"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {SPOT_DETAIL_TEXT.noFollowUp}
            </AppText>
          </View>
        ) : (
          <PairPhoto photo={latestPhoto} title={SPOT_DETAIL_TEXT.latest} onPress={onOpenPhoto} />
        )}
      </View>
    </View>
  );
}

interface PairPhotoProps {
  photo: TimelinePhoto;
  title: string;
  onPress: (photo: TimelinePhoto) => void;
}

function PairPhoto({ photo, title, onPress }: PairPhotoProps): ReactElement {
  const now = useServices().clock.getNow();
  const isNarrow = useIsNarrow();
  const { takenOn } = photo;
  const date = isSameYear(parseISO(takenOn), now)
    ? formatShortDate(takenOn, now)
    : formatMonth(takenOn);

  return (
    <SpringPressable
      aria-label={SPOT_DETAIL_TEXT.formatPhotoLabel(title, formatDate(takenOn))}
      onPress={() => onPress(photo)}
    >
      <StoredPhoto photo={photo} size="full" style={styles.photo}>
        {isNarrow && <PhotoCaption text={title} corner="topLeft" style={styles.topCaption} />}
        <PhotoCaption
          text={isNarrow ? date : SPOT_DETAIL_TEXT.formatCaption(title, date)}
          style={styles.caption}
        />
      </StoredPhoto>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: SPACING.sm },
  cell: { flex: 1 },
  photo: { borderRadius: RADII.row },
  caption: { left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
  topCaption: { left: SPACING.sm, top: SPACING.sm },
  placeholder: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.row,
    borderWidth: SIZES.border,
    borderStyle: "dashed",
  },
});
