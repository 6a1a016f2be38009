import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { formatCount, formatShortDate } from "@/constants/text/formats";
import { MARK_SEARCH_TEXT } from "@/constants/text/marks";
import { PHOTO_STATUS_TEXT, ZONE_LIST_TEXT } from "@/constants/text/zones";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import { useServices } from "@/contexts/ServicesContext";
import { useTheme } from "@/hooks/ui/useTheme";
import { findSuggestion } from "@/lib/rules/zones/suggestions";
import type { ZoneOverview } from "@/types/zone";

import { PoseDrawing } from "./PoseDrawing";
import { ZoneImage } from "./ZoneImage";

export function ZoneCard({ overview }: { overview: ZoneOverview }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { clock } = useServices();
  const { zone, latestPhoto, spotCount, isOverdue } = overview;
  const suggestion = findSuggestion(zone.suggestionId);
  const badgeText = getBadgeText(overview);
  const date = latestPhoto
    ? formatShortDate(latestPhoto.takenOn, clock.getNow())
    : ZONE_LIST_TEXT.noPhotos;
  const subtitle = compact([
    date,
    !isOverdue && spotCount > 0 && formatCount(spotCount, "spot"),
  ]).join(" · ");

  return (
    <SpringPressable
      aria-label={compact([
        zone.name,
        subtitle,
        isOverdue && ZONE_LIST_TEXT.overdue,
        badgeText,
      ]).join(", ")}
      onPress={() => navigation.navigate("Zone", { zoneId: zone.id })}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View
        style={[
          styles.photo,
          { backgroundColor: latestPhoto ? colors.surfaceRaised : colors.background },
        ]}
      >
        {latestPhoto && <ZoneImage photo={latestPhoto} size="thumbnail" />}
        {!latestPhoto && suggestion && (
          <PoseDrawing suggestion={suggestion} style={styles.drawing} />
        )}
        {!latestPhoto && !suggestion && (
          <Icon name="camera" size={SIZES.iconLarge} color="textMuted" />
        )}
        {badgeText !== null && (
          <View style={styles.badge}>
            <Badge
              label={badgeText}
              {...URGENCY_APPEARANCES[
                overview.unansweredMarkCount > 0 ? "moderate" : "unavailable"
              ]}
            />
          </View>
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="smallStrong">{zone.name}</AppText>
        <AppText variant="caption" color="textMuted">
          {subtitle}
          {isOverdue && " · "}
          {isOverdue && (
            <AppText variant="captionStrong" color="moderate">
              {ZONE_LIST_TEXT.overdue}
            </AppText>
          )}
        </AppText>
      </View>
    </SpringPressable>
  );
}

function getBadgeText({
  unansweredMarkCount,
  isSearchPending,
  latestPhoto,
}: ZoneOverview): string | null {
  if (unansweredMarkCount > 0) return MARK_SEARCH_TEXT.formatMarkCount(unansweredMarkCount);
  if (isSearchPending) return PHOTO_STATUS_TEXT.pending;
  return latestPhoto && PHOTO_STATUS_TEXT[latestPhoto.searchStatus];
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.sm, borderRadius: RADII.row },
  photo: {
    aspectRatio: 1.05,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
    overflow: "hidden",
  },
  drawing: { height: "100%" },
  badge: { position: "absolute", top: SPACING.xs, left: SPACING.xs, right: SPACING.xs },
  text: {
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
