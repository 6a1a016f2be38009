import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { SPOT_LOCATION_TEXT } from "@/constants/text/zones";
import { RADII } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import type { SpotLocation, ZonePhotoFile } from "@/types/zone";

import { MarkerRing } from "./MarkerRing";
import { ZoneImage } from "./ZoneImage";

const MARKER_SIZE = { min: 14, max: 32, sideFraction: 0.1 };
const MAX_THUMBNAIL_WIDTH = 200;

interface LocationPhotoViewProps {
  locationPhoto: ZonePhotoFile & Pick<SpotLocation, "marker">;
  /** Set the width only: the height follows from `locationPhoto.aspectRatio`. */
  style?: StyleProp<ViewStyle>;
}

/** A zone photo with one spot ringed. */
export function LocationPhotoView({ locationPhoto, style }: LocationPhotoViewProps): ReactElement {
  const { aspectRatio, marker } = locationPhoto;
  const { colors } = useTheme();
  const { width, height, onLayout } = useLayoutSize();
  const { min, max, sideFraction } = MARKER_SIZE;
  const size = clamp(Math.max(width, height) * sideFraction, min, max);
  const markerOffset = { left: marker[0] * width - size / 2, top: marker[1] * height - size / 2 };

  return (
    <View
      accessible
      role="img"
      aria-label={SPOT_LOCATION_TEXT.imageLabel}
      onLayout={onLayout}
      style={[styles.frame, { aspectRatio, backgroundColor: colors.surfaceRaised }, style]}
    >
      {width > 0 && (
        <ZoneImage photo={locationPhoto} size={width > MAX_THUMBNAIL_WIDTH ? "full" : "thumbnail"}>
          <View style={[styles.marker, markerOffset]}>
            <MarkerRing size={size} />
          </View>
        </ZoneImage>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: "hidden" },
  marker: { position: "absolute" },
});
