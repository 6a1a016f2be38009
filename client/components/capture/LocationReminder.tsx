import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { LocationPhotoView } from "@/components/zones/LocationPhotoView";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { LocationPhoto } from "@/types/zone";

const THUMBNAIL_SIDE = 68;
const MAX_SHEET_HEIGHT_FRACTION = 0.65;

interface LocationThumbnailProps {
  locationPhoto: LocationPhoto;
  onPress: () => void;
}

export function LocationThumbnail({
  locationPhoto,
  onPress,
}: LocationThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const width = THUMBNAIL_SIDE * Math.min(1, locationPhoto.aspectRatio);

  return (
    <SpringPressable
      aria-label={CAPTURE_TEXT.showLocation}
      onPress={() => onPress()}
      style={[
        styles.thumbnail,
        { backgroundColor: colors.photoScrim, borderColor: colors.onPhoto },
      ]}
    >
      <LocationPhotoView locationPhoto={locationPhoto} style={{ width, borderRadius: 0 }} />
      <View style={styles.badge}>
        <Icon name="map-pin" size={SIZES.iconSmall} color="onPhoto" />
      </View>
    </SpringPressable>
  );
}

interface LocationSheetProps {
  locationPhoto: LocationPhoto;
  isVisible: boolean;
  onClose: () => void;
}

export function LocationSheet({
  locationPhoto,
  isVisible,
  onClose,
}: LocationSheetProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_SHEET_HEIGHT_FRACTION;

  return (
    <BottomSheet isVisible={isVisible} title={CAPTURE_TEXT.locationTitle} onClose={onClose}>
      <LocationPhotoView
        locationPhoto={locationPhoto}
        style={[styles.enlarged, { maxWidth: maxHeight * locationPhoto.aspectRatio }]}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    position: "absolute",
    top: SPACING.md,
    left: SPACING.md,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: SIZES.border,
    borderRadius: RADII.thumbnail,
    overflow: "hidden",
  },
  // Under the photo, because the marker can be anywhere on it.
  badge: { paddingVertical: SPACING.xxs },
  enlarged: { width: "100%", alignSelf: "center" },
});
