import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PinPreview } from "@/components/body/PinPreview";
import { LocationPhotoView } from "@/components/location/LocationPhotoView";
import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { Skeleton } from "@/components/ui/Skeleton";
import { BODY_VIEW_LABELS } from "@/constants/text/body";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { RADII, SPACING } from "@/constants/theme";
import { useSpotDetail } from "@/hooks/spots/queries";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import type { BodyPin } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

const MIN_HEIGHT = 160;

/** Fills the free height with the best aid to finding the spot: location photo, pin or baseline. */
export function SpotLocator({ overview }: { overview: SpotOverview }): ReactElement {
  const { width, height, onLayout } = useLayoutSize();

  return (
    <View onLayout={onLayout} style={styles.container}>
      <View style={styles.content}>
        {width > 0 && <LocatorImage overview={overview} width={width} height={height} />}
      </View>
    </View>
  );
}

interface LocatorImageProps {
  overview: SpotOverview;
  width: number;
  height: number;
}

function LocatorImage({ overview, width, height }: LocatorImageProps): ReactElement {
  const { spot, location: locationPhoto } = overview;
  const { pin } = spot;
  if (locationPhoto !== null) {
    const style = { width: Math.min(width, height * locationPhoto.aspectRatio) };
    return <LocationPhotoView locationPhoto={locationPhoto} style={style} />;
  }
  if (pin !== null) return <PinFigure pin={pin} height={height} />;
  return <BaselinePhoto spotId={spot.id} side={Math.min(width, height)} />;
}

function PinFigure({ pin, height }: { pin: BodyPin; height: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.figure, { height, backgroundColor: colors.surface }]}>
      <PinPreview pin={pin} style={{ height: height - 2 * SPACING.md }} />
      <PhotoCaption text={BODY_VIEW_LABELS[pin.view]} />
    </View>
  );
}

function BaselinePhoto({ spotId, side }: { spotId: string; side: number }): ReactElement | null {
  const { data: detail, isPending } = useSpotDetail(spotId);
  if (isPending)
    return <Skeleton style={{ width: side, height: side, borderRadius: RADII.card }} />;
  if (!detail?.baseline) return null;

  return (
    <StoredPhoto
      photo={detail.baseline}
      size="full"
      label={SKIN_CHECK_TEXT.baseline}
      style={{ width: side }}
    >
      <PhotoCaption text={SKIN_CHECK_TEXT.baseline} />
    </StoredPhoto>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_HEIGHT },
  // Absolute, so that the image's size does not feed back into the container's measured size.
  content: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  figure: {
    width: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
  },
});
