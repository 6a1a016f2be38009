import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AttentionChip, RemovedChip } from "@/components/attention/AttentionChip";
import { AppText } from "@/components/ui/AppText";
import { IconLabel } from "@/components/ui/IconLabel";
import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { RADII, SPACING } from "@/constants/theme";
import { URGENCY_APPEARANCES } from "@/constants/urgencyAppearances";
import { useTheme } from "@/hooks/ui/useTheme";
import type { SpotOverview } from "@/types/spotViews";

import type { SpotRowText } from "./spotRowText";

const NUMBER_SIZE = 22;

/** The number that the body map and reports show, on a thumbnail's corner. */
export function SpotNumber({ spotNumber }: { spotNumber: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.number, { backgroundColor: colors.background }]}>
      <AppText variant="captionStrong" allowFontScaling={false}>
        {spotNumber}
      </AppText>
    </View>
  );
}

/** The level of the latest photo, or "Removed". */
export function SpotChip({ overview }: { overview: SpotOverview }): ReactElement | null {
  if (SPOT_STATUS_RULES[overview.spot.status].isRemoved) return <RemovedChip />;
  return overview.assessment && <AttentionChip attention={overview.assessment.attention} />;
}

interface SpotRowNotesProps {
  overview: SpotOverview;
  text: SpotRowText;
}

/** Whatever the chip does not say, one line each. */
export function SpotRowNotes({ overview, text }: SpotRowNotesProps): ReactElement {
  const warning = overview.assessment?.earlierWarning;
  const warningAppearance = warning && URGENCY_APPEARANCES[warning.attention.status];

  return (
    <>
      {warningAppearance && text.earlierWarning && (
        <IconLabel
          text={text.earlierWarning}
          variant="captionStrong"
          icon={warningAppearance.icon}
          color={warningAppearance.color}
        />
      )}
      {text.symptomAdvice && (
        <IconLabel
          text={text.symptomAdvice}
          variant="captionStrong"
          icon="alert-triangle"
          color="elevated"
        />
      )}
      {text.visit && <IconLabel text={text.visit} icon="user" />}
      {text.remeasurement && (
        <IconLabel text={text.remeasurement} icon="refresh-cw" color="moderate" />
      )}
      {text.dateQuestion && <IconLabel text={text.dateQuestion} icon="calendar" />}
      {text.restriction && <IconLabel text={text.restriction} icon="lock" />}
    </>
  );
}

const styles = StyleSheet.create({
  number: {
    position: "absolute",
    top: -SPACING.xs,
    left: -SPACING.xs,
    minWidth: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
