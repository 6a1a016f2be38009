import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SpotRow } from "@/components/spots/SpotRow";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { ZoneImage } from "@/components/zones/ZoneImage";
import { formatShortDate } from "@/constants/text/formats";
import { MARK_SEARCH_TEXT } from "@/constants/text/marks";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import { useServices } from "@/contexts/ServicesContext";
import { useTheme } from "@/hooks/ui/useTheme";
import type { SkinCheckItem } from "@/types/skinCheck";
import type { ZoneOverview } from "@/types/zone";

/** Opens the item's own screen. */
export function ItemRow({ item }: { item: SkinCheckItem }): ReactElement {
  const navigation = useNavigation();
  if (item.kind === "zone") return <ZoneRow overview={item.overview} />;
  return (
    <SpotRow
      overview={item.overview}
      onPress={() => navigation.navigate("SpotDetail", { spotId: item.id })}
    />
  );
}

function ZoneRow({ overview }: { overview: ZoneOverview }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { clock } = useServices();
  const { zone, latestPhoto, unansweredMarkCount, isOverdue } = overview;
  const subtitle = compact([
    SKIN_CHECK_TEXT.zone,
    latestPhoto ? formatShortDate(latestPhoto.takenOn, clock.getNow()) : SKIN_CHECK_TEXT.noPhotos,
    isOverdue && SKIN_CHECK_TEXT.overdue,
  ]).join(" · ");
  const marksText =
    unansweredMarkCount > 0 && MARK_SEARCH_TEXT.formatMarkCount(unansweredMarkCount);

  return (
    <SpringPressable
      aria-label={compact([zone.name, subtitle, marksText]).join(", ")}
      onPress={() => navigation.navigate("Zone", { zoneId: zone.id })}
      style={[styles.row, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.thumbnail, { backgroundColor: colors.surfaceRaised }]}>
        {latestPhoto ? (
          <ZoneImage photo={latestPhoto} size="thumbnail" />
        ) : (
          <Icon name="camera" color="textMuted" />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{zone.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
        {marksText && <Badge label={marksText} {...URGENCY_APPEARANCES.moderate} />}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.row,
  },
  thumbnail: {
    width: SIZES.thumbnailNarrow,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
    overflow: "hidden",
  },
  text: { flex: 1, gap: SPACING.xxs },
});
