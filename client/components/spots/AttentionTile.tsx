import { useNavigation } from "@react-navigation/native";
import { clamp, compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { getAttentionLabel } from "@/constants/text/attention";
import { formatShortDate } from "@/constants/text/formats";
import { formatHeadline } from "@/constants/text/headlines";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { RADII, SPACING } from "@/constants/theme";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import { useServices } from "@/contexts/ServicesContext";
import { useTheme } from "@/hooks/ui/useTheme";
import type { SpotOverview } from "@/types/spotViews";

import { getSpotRowText } from "./spotRowText";
import { SpotThumbnail } from "./SpotThumbnail";

const INSET = SPACING.xs + SPACING.xxs;
const WIDE_PHOTO_SIZE = 96;
const PHOTO_HEIGHT = 100;
/** A wider frame would crop a large spot. */
const PHOTO_ASPECT_RATIO = { min: 1.25, max: 1.75 };

interface AttentionTileProps {
  overview: SpotOverview;
  width: number;
  /** Puts the photo beside the text. */
  isWide?: boolean;
}

/** A spot that needs attention, with its strongest finding and its symptoms. */
export function AttentionTile({
  overview,
  width,
  isWide = false,
}: AttentionTileProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const now = useServices().clock.getNow();
  const { spot, assessment, latestPhoto, warningPhoto } = overview;
  const { symptomAdvice } = getSpotRowText(overview, now);
  const warning = assessment?.warning ?? null;

  const chipLabel = warning ? getAttentionLabel(warning.attention) : SPOT_LIST_TEXT.symptom;
  const finding =
    assessment?.earlierWarning && warning
      ? SPOT_LIST_TEXT.formatEarlierWarning(
          formatHeadline(warning.attention),
          formatShortDate(warning.takenOn, now),
        )
      : warning && formatHeadline(warning.attention);
  const aspectRatio = clamp(width / PHOTO_HEIGHT, PHOTO_ASPECT_RATIO.min, PHOTO_ASPECT_RATIO.max);
  const description = compact([spot.label, chipLabel, finding, symptomAdvice]).join(", ");

  return (
    <SpringPressable
      aria-label={`${SPOT_LIST_TEXT.needsAttention}: ${description}`}
      onPress={() => navigation.navigate("SpotDetail", { spotId: spot.id })}
      style={[styles.tile, isWide && styles.wideTile, { width, backgroundColor: colors.surface }]}
    >
      <SpotThumbnail
        photo={warningPhoto ?? latestPhoto}
        style={[styles.photo, isWide ? styles.widePhoto : { aspectRatio }]}
      />
      <View style={isWide ? styles.wideText : styles.text}>
        <View style={!isWide && styles.overlappingChip}>
          <Badge
            label={chipLabel}
            {...URGENCY_APPEARANCES[warning?.attention.status ?? "symptom"]}
          />
        </View>
        <View style={styles.lines}>
          <AppText variant={isWide ? "bodyStrong" : "smallStrong"} numberOfLines={2}>
            {spot.label}
          </AppText>
          {finding && (
            <AppText variant="caption" color="textMuted">
              {finding}
            </AppText>
          )}
          {symptomAdvice && (
            <AppText variant="captionStrong" color="elevated">
              {symptomAdvice}
            </AppText>
          )}
        </View>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: INSET, borderRadius: RADII.row },
  wideTile: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  photo: { borderRadius: RADII.row - INSET },
  widePhoto: { width: WIDE_PHOTO_SIZE, alignSelf: "flex-start" },
  text: { gap: SPACING.xs, paddingBottom: INSET },
  wideText: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.xs },
  overlappingChip: { marginTop: -SPACING.md, marginLeft: SPACING.xxs, marginRight: -INSET },
  lines: { gap: SPACING.xxs, paddingHorizontal: SPACING.xs },
});
