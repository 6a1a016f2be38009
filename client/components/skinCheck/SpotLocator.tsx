import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { PinPreview } from "@/components/body/PinPreview";
import { SideLabels } from "@/components/body/SideLabels";
import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { LocationPhotoView } from "@/components/zones/LocationPhotoView";
import { BODY_VIEW_BOX } from "@/constants/bodyFigure";
import { BODY_VIEW_LABELS } from "@/constants/text/body";
import { formatDate } from "@/constants/text/formats";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/ui/useIsNarrow";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import type { PhotoSummary } from "@/types/photo";
import type { BodyPin } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";
import type { LocationPhoto } from "@/types/zone";

import { FittedFrame } from "./FittedFrame";

const STACKED_POSITION_HEIGHT = 220;

interface SpotLocatorProps {
  overview: SpotOverview;
  isPhotographed: boolean;
}

/** Where the spot is, beside its latest photo. Once it is photographed, only that photo. */
export function SpotLocator({ overview, isPhotographed }: SpotLocatorProps): ReactElement | null {
  const isNarrow = useIsNarrow();
  const { spot, location, latestPhoto } = overview;
  const hasPosition = location !== null || spot.pin !== null;
  const largePhoto = latestPhoto && (
    <FittedFrame aspectRatio={1}>
      <DatedPhoto photo={latestPhoto} />
    </FittedFrame>
  );
  if (isPhotographed || !hasPosition) return largePhoto;

  if (isNarrow) {
    return (
      <>
        <PositionTile overview={overview} style={styles.stackedPosition} />
        {largePhoto}
      </>
    );
  }

  return (
    <View style={styles.row}>
      <PositionTile overview={overview} style={styles.sidePosition} />
      <View style={styles.photos}>
        {latestPhoto ? (
          <DatedPhoto photo={latestPhoto} style={styles.smallPhoto} />
        ) : (
          <EmptyPhoto icon="image" text={SKIN_CHECK_TEXT.noPhotos} />
        )}
        <EmptyPhoto icon="camera" text={SKIN_CHECK_TEXT.today} />
      </View>
    </View>
  );
}

function PositionTile({
  overview,
  style,
}: {
  overview: SpotOverview;
  style: ViewStyle;
}): ReactElement {
  const { colors } = useTheme();
  const { spot, location } = overview;

  return (
    <View style={[styles.position, { backgroundColor: colors.surface }, style]}>
      {location ? <LocationCrop location={location} /> : spot.pin && <PinFigure pin={spot.pin} />}
    </View>
  );
}

/** Covers its parent, with the marker as near to the center as the photo allows. */
function LocationCrop({ location }: { location: LocationPhoto }): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const photoWidth = Math.max(width, height * location.aspectRatio);
  const photoHeight = photoWidth / location.aspectRatio;
  const left = clamp(width / 2 - location.marker[0] * photoWidth, width - photoWidth, 0);
  const top = clamp(height / 2 - location.marker[1] * photoHeight, height - photoHeight, 0);

  return (
    <View onLayout={onLayout} style={styles.layer}>
      <LocationPhotoView
        locationPhoto={location}
        style={[styles.crop, { width: photoWidth, left, top }]}
      />
    </View>
  );
}

function PinFigure({ pin }: { pin: BodyPin }): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const fittingHeight = (width * BODY_VIEW_BOX.height) / BODY_VIEW_BOX.width;

  return (
    <View style={styles.layer}>
      <SideLabels view={pin.view} />
      <View onLayout={onLayout} style={styles.figure}>
        <PinPreview
          pin={pin}
          style={[styles.preview, { height: Math.min(height, fittingHeight) }]}
        />
      </View>
      <AppText variant="captionStrong" color="textMuted" align="center" style={styles.viewLabel}>
        {BODY_VIEW_LABELS[pin.view]}
      </AppText>
    </View>
  );
}

function DatedPhoto({ photo, style }: { photo: PhotoSummary; style?: ViewStyle }): ReactElement {
  return (
    <StoredPhoto
      photo={photo}
      size="full"
      label={SKIN_CHECK_TEXT.formatPhotoLabel(photo.takenOn)}
      style={style}
    >
      <PhotoCaption text={formatDate(photo.takenOn)} />
    </StoredPhoto>
  );
}

function EmptyPhoto({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.emptyPhoto, { borderColor: colors.divider }]}>
      <Icon name={icon} size={SIZES.iconLarge} color="textMuted" />
      <AppText variant="captionStrong" color="textMuted" align="center">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  position: { borderRadius: RADII.row, overflow: "hidden" },
  sidePosition: { flex: 4 },
  stackedPosition: { height: STACKED_POSITION_HEIGHT },
  photos: { flex: 3, gap: SPACING.sm },
  smallPhoto: { borderRadius: RADII.row },
  emptyPhoto: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADII.row,
    borderWidth: SIZES.border,
    borderStyle: "dashed",
  },
  // Absolute, so that a size that is derived from the layout does not feed back into it.
  layer: { position: "absolute", inset: 0 },
  crop: { position: "absolute", borderRadius: 0 },
  figure: { flex: 1, alignItems: "center", justifyContent: "center" },
  preview: { position: "absolute" },
  viewLabel: { paddingVertical: SPACING.sm },
});
