import { xor } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { formatCount } from "@/constants/text/formats";
import { REPORT_BUILDER_TEXT } from "@/constants/text/reports";
import { RADII, SPACING } from "@/constants/theme";
import type { ReportPreset, ReportSelection } from "@/hooks/reports/useReportSelection";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useTheme } from "@/hooks/ui/useTheme";

const PRESETS: { preset: ReportPreset; icon: IconName }[] = [
  { preset: "needsAttention", icon: "alert-circle" },
  { preset: "everything", icon: "layers" },
];
/** At the default text size. Larger text stacks the cards. */
const MIN_CARD_WIDTH = 132;

/** A preset is checked while the selected spots are exactly its own. */
export function ReportPresets({ selection }: { selection: ReportSelection }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { playSelection } = useHaptics();

  return (
    <View role="group" aria-label={REPORT_BUILDER_TEXT.presets} style={styles.row}>
      {PRESETS.map(({ preset, icon }) => {
        const spotIds = selection.presets[preset];
        const isChecked = spotIds.length > 0 && xor(spotIds, selection.spotIds).length === 0;
        const label = REPORT_BUILDER_TEXT.presetLabels[preset];
        const countText = formatCount(spotIds.length, "spot");
        return (
          <SpringPressable
            key={preset}
            role="radio"
            aria-label={`${label}, ${countText}`}
            aria-checked={isChecked}
            isDisabled={spotIds.length === 0}
            onPress={() => {
              playSelection();
              selection.setSpotIds(spotIds);
            }}
            style={[
              styles.card,
              {
                flexBasis: MIN_CARD_WIDTH * fontScale,
                backgroundColor: isChecked ? colors.accent : colors.surface,
              },
            ]}
          >
            <Icon name={icon} color={isChecked ? "onAccent" : "accent"} />
            <View>
              <AppText variant="smallStrong" color={isChecked ? "onAccent" : "textPrimary"}>
                {label}
              </AppText>
              <AppText variant="caption" color={isChecked ? "onAccent" : "textMuted"}>
                {countText}
              </AppText>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADII.row,
  },
});
