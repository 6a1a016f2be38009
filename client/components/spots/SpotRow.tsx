import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import { useServices } from "@/contexts/ServicesContext";
import { useThumbnailSize } from "@/hooks/ui/useIsNarrow";
import { useTheme } from "@/hooks/ui/useTheme";
import type { SpotOverview } from "@/types/spotViews";

import { SpotRowBanner, SpotStatusLine } from "./SpotRowParts";
import { getSpotRowText } from "./spotRowText";

interface SpotRowProps {
  overview: SpotOverview;
  onPress: () => void;
  /** Adds a button for a spot that has no photos and can take one. */
  onTakeFirstPhoto?: () => void;
}

export function SpotRow({ overview, onPress, onTakeFirstPhoto }: SpotRowProps): ReactElement {
  const { colors, controlFill } = useTheme();
  const thumbnailSize = useThumbnailSize();
  const { clock } = useServices();
  const { spot, latestPhoto, assessment, isOverdue, photoRestriction } = overview;
  const text = getSpotRowText(overview, clock.getNow());
  const hasButton = onTakeFirstPhoto && latestPhoto === null && photoRestriction === null;

  return (
    <View style={[styles.card, { backgroundColor: controlFill }]}>
      <SpringPressable
        aria-label={text.accessibilityLabel}
        onPress={() => onPress()}
        style={styles.summary}
      >
        {latestPhoto ? (
          <StoredPhoto
            photo={latestPhoto}
            size="thumbnail"
            style={[styles.thumbnail, { width: thumbnailSize }]}
          />
        ) : (
          <View
            style={[
              styles.thumbnail,
              styles.emptyThumbnail,
              { width: thumbnailSize, borderColor: colors.divider },
            ]}
          >
            <Icon name="camera" size={SIZES.iconLarge} color="textMuted" />
          </View>
        )}
        <View style={[styles.details, hasButton && styles.detailsAboveButton]}>
          <AppText variant="bodyStrong">{spot.label}</AppText>
          <AppText variant="caption" color="textMuted">
            {text.subtitle}
          </AppText>
          {assessment && (
            <SpotStatusLine
              attention={assessment.attention}
              isOverdue={isOverdue}
              reminderText={text.reminder}
            />
          )}
        </View>
      </SpringPressable>
      {/* A sibling of the row's button, because a screen reader cannot reach a nested one. */}
      {hasButton && (
        <SpringPressable
          aria-label={SPOT_LIST_TEXT.formatTakeFirstPhotoLabel(spot.label)}
          onPress={() => onTakeFirstPhoto()}
          style={[styles.button, { marginLeft: thumbnailSize + 2 * SPACING.md }]}
        >
          <Badge label={SPOT_LIST_TEXT.takeFirstPhoto} icon="plus" color="onAccent" fill="accent" />
        </SpringPressable>
      )}
      {/* The label of the row's button already includes the banners. */}
      <Pressable aria-hidden tabIndex={-1} onPress={() => onPress()}>
        {assessment?.earlierWarning && text.earlierWarning && (
          <SpotRowBanner
            text={text.earlierWarning}
            {...URGENCY_APPEARANCES[assessment.earlierWarning.attention.status]}
          />
        )}
        {text.symptomAdvice && (
          <SpotRowBanner text={text.symptomAdvice} {...URGENCY_APPEARANCES.symptom} />
        )}
        {text.dateQuestion && (
          <SpotRowBanner
            text={text.dateQuestion}
            icon="calendar"
            color="textMuted"
            fill="surfaceRaised"
          />
        )}
        {text.restriction && (
          <SpotRowBanner
            text={text.restriction}
            icon="lock"
            color="textMuted"
            fill="surfaceRaised"
          />
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.row, overflow: "hidden" },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  thumbnail: { aspectRatio: 1, alignSelf: "flex-start" },
  emptyThumbnail: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
    borderWidth: SIZES.border,
    borderStyle: "dashed",
  },
  details: { flex: 1, gap: SPACING.xxs },
  detailsAboveButton: { paddingBottom: SPACING.xxxl + SPACING.xs },
  button: {
    alignSelf: "flex-start",
    minHeight: SIZES.input,
    justifyContent: "center",
    marginTop: -SIZES.input - SPACING.xs,
    marginBottom: SPACING.xs,
    marginRight: SPACING.md,
  },
});
