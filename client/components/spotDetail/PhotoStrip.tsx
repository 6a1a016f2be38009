import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ListHeading } from "@/components/ui/ListHeading";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { getAttentionLabel } from "@/constants/text/attention";
import { formatAreaChange, formatDate, formatDecimal } from "@/constants/text/formats";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { MAX_COMPACT_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import { useTheme } from "@/hooks/ui/useTheme";
import { isWarning } from "@/lib/rules/attention/attention";
import { isAreaUnverified } from "@/lib/rules/attention/metricValues";
import type { SpotDetail, TimelinePhoto } from "@/types/spotViews";

/** At the default text size. It fits the longest date on one line. */
const MIN_TILE_WIDTH = 80;

interface PhotoStripProps {
  detail: SpotDetail;
  onOpenPhoto: (photo: TimelinePhoto) => void;
}

/** Oldest first, and scrolled to the newest photos. */
export function PhotoStrip({ detail, onOpenPhoto }: PhotoStripProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { spot, photos, photoRestriction } = detail;
  const rowWidth = width - 2 * SPACING.gutter + SPACING.sm;
  const minStride = MIN_TILE_WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE) + SPACING.sm;
  const visibleCount = Math.floor(rowWidth / minStride);
  const stride = rowWidth / visibleCount;
  const tileStyle = { width: stride - SPACING.sm, marginRight: SPACING.sm };

  return (
    <>
      <ListHeading title={SPOT_DETAIL_TEXT.photosTitle} detail={formatDecimal(photos.length, 0)} />
      <FlatList
        // The key scrolls to a photo that was just added.
        key={`${photos.length}:${stride}`}
        horizontal
        data={photos}
        keyExtractor={({ id }) => id}
        getItemLayout={(_data, index) => ({ index, length: stride, offset: index * stride })}
        initialScrollIndex={Math.max(photos.length - visibleCount, 0)}
        initialNumToRender={visibleCount}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index }) => (
          <View style={tileStyle}>
            <PhotoTile
              photo={item}
              name={SPOT_DETAIL_TEXT.formatStripPhotoLabel(index + 1, photos.length)}
              onPress={() => onOpenPhoto(item)}
            />
          </View>
        )}
        ListFooterComponent={
          photos.length < visibleCount && photoRestriction === null ? (
            <View style={tileStyle}>
              <ImportTile spotId={spot.id} />
            </View>
          ) : null
        }
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

interface PhotoTileProps {
  photo: TimelinePhoto;
  name: string;
  onPress: () => void;
}

function PhotoTile({ photo, name, onPress }: PhotoTileProps): ReactElement {
  const { attention, values, isBaseline } = photo;
  const date = formatDate(photo.takenOn);
  // An area change that may come from the camera's distance needs the timeline's caveat.
  const area = isAreaUnverified(photo) || attention === null ? null : values.area;
  const caption = isBaseline ? SPOT_DETAIL_TEXT.baseline : formatAreaChange(area);
  const appearance =
    attention && isWarning(attention) ? URGENCY_APPEARANCES[attention.status] : null;
  const level = !isBaseline && attention && getAttentionLabel(attention);

  return (
    <SpringPressable
      aria-label={compact([name, date, (isBaseline || area !== null) && caption, level]).join(", ")}
      onPress={() => onPress()}
    >
      <StoredPhoto photo={photo} size="thumbnail" style={styles.photo} />
      <View style={styles.caption}>
        {appearance && (
          <Icon name={appearance.icon} size={SIZES.iconSmall} color={appearance.color} />
        )}
        <AppText
          variant="captionStrong"
          color={appearance?.color}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {caption}
        </AppText>
      </View>
      <AppText
        variant="caption"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {date}
      </AppText>
    </SpringPressable>
  );
}

function ImportTile({ spotId }: { spotId: string }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();

  return (
    <SpringPressable
      aria-label={SPOT_DETAIL_TEXT.importOlder}
      onPress={() => navigation.navigate("ImportPhotos", { spotId })}
    >
      <View style={[styles.photo, styles.emptyPhoto, { borderColor: colors.divider }]}>
        <Icon name="plus" color="accent" />
      </View>
      <AppText
        variant="captionStrong"
        color="accent"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {SPOT_DETAIL_TEXT.import}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.gutter },
  content: { paddingLeft: SPACING.gutter, paddingRight: SPACING.gutter - SPACING.sm },
  photo: { marginBottom: SPACING.xs },
  emptyPhoto: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
    borderWidth: SIZES.border,
    borderStyle: "dashed",
  },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
});
