import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GroupedRow } from "@/components/spots/GroupedRow";
import { SpotRow } from "@/components/spots/SpotRow";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { ZoneImage } from "@/components/zones/ZoneImage";
import { formatShortDate } from "@/constants/text/formats";
import { MARK_SEARCH_TEXT } from "@/constants/text/marks";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { RADII, SPACING } from "@/constants/theme";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import { useServices } from "@/contexts/ServicesContext";
import { useTheme } from "@/hooks/ui/useTheme";
import type { GroupPosition } from "@/lib/rules/spots/spotGroups";
import type { SkinCheckItem } from "@/types/skinCheck";
import type { ZoneOverview } from "@/types/zone";

const THUMBNAIL_SIZE = 48;

interface ItemRowProps {
  item: SkinCheckItem;
  groupPosition?: GroupPosition;
}

/** Opens the item's own screen. */
export function ItemRow({ item, groupPosition }: ItemRowProps): ReactElement {
  const navigation = useNavigation();
  if (item.kind === "zone") {
    return (
      <GroupedRow groupPosition={groupPosition}>
        <ZoneSummary overview={item.overview} />
      </GroupedRow>
    );
  }
  return (
    <SpotRow
      overview={item.overview}
      groupPosition={groupPosition}
      onPress={() => navigation.navigate("SpotDetail", { spotId: item.id })}
    />
  );
}

function ZoneSummary({ overview }: { overview: ZoneOverview }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { clock } = useServices();
  const { zone, latestPhoto, unansweredMarkCount, isOverdue } = overview;
  const subtitle = [
    SKIN_CHECK_TEXT.zone,
    latestPhoto ? formatShortDate(latestPhoto.takenOn, clock.getNow()) : SKIN_CHECK_TEXT.noPhotos,
  ].join(" · ");
  const marksText =
    unansweredMarkCount > 0 && MARK_SEARCH_TEXT.formatMarkCount(unansweredMarkCount);

  return (
    <SpringPressable
      aria-label={compact([
        zone.name,
        subtitle,
        isOverdue && SKIN_CHECK_TEXT.overdue,
        marksText,
      ]).join(", ")}
      onPress={() => navigation.navigate("Zone", { zoneId: zone.id })}
      style={styles.row}
    >
      <View style={[styles.thumbnail, { backgroundColor: colors.surfaceRaised }]}>
        {latestPhoto ? (
          <ZoneImage photo={latestPhoto} size="thumbnail" />
        ) : (
          <Icon name="camera" color="textMuted" />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="smallStrong">{zone.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
          {isOverdue && " · "}
          {isOverdue && (
            <AppText variant="captionStrong" color="moderate">
              {SKIN_CHECK_TEXT.overdue}
            </AppText>
          )}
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
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
    overflow: "hidden",
  },
  text: { flex: 1, gap: SPACING.xxs },
});
