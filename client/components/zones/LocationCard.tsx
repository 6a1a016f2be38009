import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/SectionCard";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { SPOT_LOCATION_TEXT } from "@/constants/text/zones";
import { RADII } from "@/constants/theme";
import type { SpotOverview } from "@/types/spotViews";

import { LocationPhotoView } from "./LocationPhotoView";

const MAX_PHOTO_HEIGHT = 320;

/** Spot detail's card with the spot on its newest zone photo. */
export function LocationCard({
  overview: { spot, location },
}: {
  overview: SpotOverview;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <SectionCard title={SPOT_LOCATION_TEXT.title}>
      {location === null ? (
        <AppText variant="small" color="textMuted">
          {SPOT_LOCATION_TEXT.purpose}
        </AppText>
      ) : (
        <SpringPressable
          aria-label={SPOT_LOCATION_TEXT.openZone}
          onPress={() => navigation.navigate("Zone", { zoneId: location.zoneId }, { pop: true })}
        >
          <LocationPhotoView
            locationPhoto={location}
            style={[styles.photo, { maxWidth: MAX_PHOTO_HEIGHT * location.aspectRatio }]}
          />
        </SpringPressable>
      )}
      <Button
        isCompact
        variant="outline"
        icon="crosshair"
        label={location === null ? SPOT_LOCATION_TEXT.add : SPOT_LOCATION_TEXT.move}
        onPress={() => navigation.navigate("SpotLocation", { spotId: spot.id })}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  photo: { width: "100%", alignSelf: "center", borderRadius: RADII.thumbnail },
});
