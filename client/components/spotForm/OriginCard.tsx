import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { SkinCrop } from "@/components/zones/SkinCrop";
import { SPOT_FORM_TEXT } from "@/constants/text/spotForm";
import { SPOT_LOCATION_TEXT } from "@/constants/text/zones";
import { RADII, SPACING } from "@/constants/theme";
import type { SpotOrigin, ZoneDetail } from "@/types/zone";

const CROP_SIZE = 88;

/** Shows the point of a zone photo that the new spot will be located at. */
export function OriginCard({
  origin,
  detail,
}: {
  origin: SpotOrigin;
  detail: ZoneDetail;
}): ReactElement | null {
  const photo = detail.photos.find(({ id }) => id === origin.zonePhotoId);
  if (photo === undefined) return null;

  return (
    <Card style={styles.card}>
      <SkinCrop
        photo={photo}
        center={origin.marker}
        kind="spot"
        label={SPOT_LOCATION_TEXT.imageLabel}
        style={styles.crop}
      />
      <View style={styles.details}>
        <AppText variant="smallStrong">
          {SPOT_FORM_TEXT.formatOriginTitle(detail.zone.name)}
        </AppText>
        <AppText variant="small" color="textMuted">
          {origin.markId === undefined
            ? SPOT_FORM_TEXT.originMessage
            : SPOT_FORM_TEXT.newMarkMessage}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.md,
    borderRadius: RADII.row,
  },
  crop: { width: CROP_SIZE, borderRadius: RADII.thumbnail },
  details: { flex: 1, gap: SPACING.xxs },
});
