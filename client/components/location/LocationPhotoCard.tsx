import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconLabel } from "@/components/ui/IconLabel";
import { SectionCard } from "@/components/ui/SectionCard";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { LOCATION_PHOTO_TEXT } from "@/constants/text/locationPhoto";
import { RADII } from "@/constants/theme";
import type { SpotOverview } from "@/types/spotViews";

import { LocationPhotoView } from "./LocationPhotoView";

const MAX_PHOTO_HEIGHT = 360;

export function LocationPhotoCard({ overview }: { overview: SpotOverview }): ReactElement {
  const navigation = useNavigation();
  const { spot, location: locationPhoto } = overview;

  function openLocationPhoto(): void {
    navigation.navigate("LocationPhoto", { spotId: spot.id });
  }

  if (locationPhoto === null) {
    return (
      <SectionCard title={LOCATION_PHOTO_TEXT.title}>
        <AppText variant="small" color="textMuted">
          {LOCATION_PHOTO_TEXT.purpose}
        </AppText>
        <Button
          isCompact
          variant="outline"
          icon="plus"
          label={LOCATION_PHOTO_TEXT.add}
          onPress={openLocationPhoto}
        />
      </SectionCard>
    );
  }

  return (
    <SectionCard title={LOCATION_PHOTO_TEXT.title}>
      <SpringPressable aria-label={LOCATION_PHOTO_TEXT.open} onPress={openLocationPhoto}>
        <LocationPhotoView
          locationPhoto={locationPhoto}
          style={[styles.photo, { maxWidth: MAX_PHOTO_HEIGHT * locationPhoto.aspectRatio }]}
        />
      </SpringPressable>
      <IconLabel icon="info" text={LOCATION_PHOTO_TEXT.notMeasured} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", alignSelf: "center", borderRadius: RADII.thumbnail },
});
