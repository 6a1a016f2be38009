import { clamp } from "es-toolkit";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { COMMON_TEXT } from "@/constants/text/common";
import { LOCATION_PHOTO_TEXT } from "@/constants/text/locationPhoto";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import type { LocationPhoto } from "@/types/zone";

import { LocationMarker } from "./LocationMarker";

const MARKER_SIZE = { min: 16, max: 44, sideFraction: 0.13 };
const MIN_WIDTH_FOR_TEXT = 120;

interface LocationPhotoViewProps {
  locationPhoto: LocationPhoto;
  /** Set the width only: the height follows from `locationPhoto.aspectRatio`. */
  style?: StyleProp<ViewStyle>;
}

export function LocationPhotoView({ locationPhoto, style }: LocationPhotoViewProps): ReactElement {
  const { filePath, aspectRatio, marker } = locationPhoto;
  const { colors } = useTheme();
  const { fileStore } = useServices();
  const { width, height, onLayout } = useLayoutSize();
  const [failedPath, setFailedPath] = useState<string | null>(null);
  const isMissing = failedPath === filePath;
  const { min, max, sideFraction } = MARKER_SIZE;
  const size = clamp(Math.max(width, height) * sideFraction, min, max);
  const markerOffset = { left: marker[0] * width - size / 2, top: marker[1] * height - size / 2 };

  return (
    <View
      accessible
      role="img"
      aria-label={isMissing ? COMMON_TEXT.photoMissing : LOCATION_PHOTO_TEXT.imageLabel}
      onLayout={onLayout}
      style={[styles.frame, { aspectRatio, backgroundColor: colors.surfaceRaised }, style]}
    >
      {isMissing ? (
        <MissingPhoto hasText={width >= MIN_WIDTH_FOR_TEXT} />
      ) : (
        <>
          <Image
            testID="location-photo"
            source={{ uri: fileStore.getUri(filePath) }}
            // A disk cache would outlive a deleted photo.
            cachePolicy="memory"
            accessibilityLabel=""
            accessibilityIgnoresInvertColors
            onError={() => setFailedPath(filePath)}
            style={StyleSheet.absoluteFill}
          />
          {width > 0 && (
            <View style={[styles.marker, markerOffset]}>
              <LocationMarker size={size} />
            </View>
          )}
        </>
      )}
    </View>
  );
}

function MissingPhoto({ hasText }: { hasText: boolean }): ReactElement {
  return (
    <View style={styles.placeholder}>
      <Icon name="image" size={SIZES.iconLarge} color="textMuted" />
      {hasText && (
        <AppText variant="captionStrong" color="textMuted" align="center">
          {COMMON_TEXT.photoMissing}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: "hidden" },
  marker: { position: "absolute" },
  placeholder: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm },
});
