import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AttentionChip } from "@/components/attention/AttentionChip";
import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { getSpotRowText } from "@/components/spots/spotRowText";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { CheckIndicator } from "@/components/ui/CheckIndicator";
import { Icon } from "@/components/ui/Icon";
import { IconLabel } from "@/components/ui/IconLabel";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { getAttentionLabel } from "@/constants/text/attention";
import { REPORT_BUILDER_TEXT } from "@/constants/text/reports";
import { formatLocation, SPOT_STATUS_LABELS } from "@/constants/text/spot";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import { useServices } from "@/contexts/ServicesContext";
import type { SpotChoice } from "@/hooks/reports/useReportSelection";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useTheme } from "@/hooks/ui/useTheme";

import { ChoosePhotosButton } from "./ChoosePhotosButton";

const THUMBNAIL_SIZE = 64;

interface SpotChoiceRowProps {
  choice: SpotChoice;
  canChoosePhotos: boolean;
  onToggle: () => void;
  onChoosePhotos: () => void;
}

export function SpotChoiceRow({
  choice,
  canChoosePhotos,
  onToggle,
  onChoosePhotos,
}: SpotChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const { clock } = useServices();
  const { spot, latestPhoto, urgency } = choice.overview;
  // The level of a removed spot's last photo is not current.
  const assessment = urgency === "removed" ? null : choice.overview.assessment;
  const subtitle = compact([
    formatLocation(spot),
    SPOT_STATUS_LABELS[spot.status],
    latestPhoto === null && REPORT_BUILDER_TEXT.noPhotos,
  ]).join(" · ");
  const level = assessment && getAttentionLabel(assessment.attention);
  const { earlierWarning, symptomAdvice } = getSpotRowText(choice.overview, clock.getNow());

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <SpringPressable
        role="checkbox"
        aria-label={compact([spot.label, subtitle, level, earlierWarning, symptomAdvice]).join(
          ", ",
        )}
        aria-checked={choice.isSelected}
        onPress={() => {
          playSelection();
          onToggle();
        }}
        style={styles.summary}
      >
        {latestPhoto ? (
          <StoredPhoto photo={latestPhoto} size="thumbnail" style={styles.thumbnail} />
        ) : (
          <View style={[styles.thumbnail, { backgroundColor: colors.surfaceRaised }]}>
            <Icon name="camera" color="textMuted" />
          </View>
        )}
        <View style={styles.details}>
          <AppText variant="bodyStrong">{spot.label}</AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
          <View style={styles.levels}>
            {assessment && <AttentionChip attention={assessment.attention} />}
            {assessment?.earlierWarning && earlierWarning && (
              <Badge
                label={earlierWarning}
                {...URGENCY_APPEARANCES[assessment.earlierWarning.attention.status]}
              />
            )}
          </View>
          {symptomAdvice && (
            <IconLabel
              icon="alert-triangle"
              color="elevated"
              variant="captionStrong"
              text={symptomAdvice}
            />
          )}
        </View>
        <CheckIndicator isChecked={choice.isSelected} />
      </SpringPressable>
      {canChoosePhotos && choice.isSelected && latestPhoto !== null && (
        <ChoosePhotosButton choice={choice} onPress={onChoosePhotos} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm, borderRadius: RADII.row },
  summary: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
  },
  levels: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xxs },
  details: { flex: 1, gap: SPACING.xxs },
});
