import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { AttentionChip, getAttentionAppearance } from "@/components/AttentionChip";
import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { IconLabel } from "@/components/IconLabel";
import { SpringPressable } from "@/components/SpringPressable";
import { StoredPhoto } from "@/components/StoredPhoto";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useTheme } from "@/hooks/useTheme";
import type { SpotOverview } from "@/types/spotViews";

import { getSpotRowText } from "./spotRowText";

interface SpotRowProps {
  overview: SpotOverview;
  onPress: () => void;
}

export function SpotRow({ overview, onPress }: SpotRowProps): ReactElement {
  const { colors, controlFill } = useTheme();
  const { clock } = useServices();
  const { spot, latestPhoto, assessment, isOverdue } = overview;
  const text = getSpotRowText(overview, clock.getNow());

  return (
    <SpringPressable
      aria-label={text.accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.row, { backgroundColor: controlFill }]}
    >
      <View style={styles.summary}>
        {latestPhoto ? (
          <StoredPhoto photo={latestPhoto} size="thumbnail" style={styles.thumbnail} />
        ) : (
          <View style={[styles.thumbnail, styles.emptyThumbnail, { borderColor: colors.divider }]}>
            <Icon name="camera" size={SIZES.iconLarge} color="textMuted" />
          </View>
        )}
        <View style={styles.details}>
          <AppText variant="bodyStrong">{spot.label}</AppText>
          <AppText variant="caption" color="textMuted">
            {text.subtitle}
          </AppText>
          <View style={styles.status}>
            {assessment && <AttentionChip attention={assessment.attention} />}
            {text.firstPhotoPrompt && (
              <Badge label={text.firstPhotoPrompt} icon="camera" color="onAccent" fill="accent" />
            )}
            {assessment?.earlierWarning && text.earlierWarning && (
              <Badge
                label={text.earlierWarning}
                {...getAttentionAppearance(assessment.earlierWarning.attention)}
              />
            )}
            {text.reminder && (
              <IconLabel
                icon="bell"
                text={text.reminder}
                variant={isOverdue ? "captionStrong" : "caption"}
                color={isOverdue ? "moderate" : "textMuted"}
                style={styles.reminder}
              />
            )}
          </View>
        </View>
      </View>
      {text.symptomAdvice && (
        <IconLabel
          icon="alert-triangle"
          text={text.symptomAdvice}
          variant="captionStrong"
          color="elevated"
          style={[styles.advice, { backgroundColor: colors.elevatedFill }]}
        />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.row },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  thumbnail: { width: SIZES.thumbnail, height: SIZES.thumbnail, alignSelf: "flex-start" },
  emptyThumbnail: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
    borderWidth: SIZES.border,
    borderStyle: "dashed",
  },
  details: { flex: 1, gap: SPACING.xxs },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  reminder: { marginLeft: "auto" },
  advice: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.input },
});
