import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AttentionChip, getAttentionAppearance } from "@/components/AttentionChip";
import { Badge } from "@/components/Badge";
import { IconLabel } from "@/components/IconLabel";
import { SPACING } from "@/constants/theme";
import type { SpotAssessment } from "@/types/attention";

import type { SpotRowText } from "./spotRowText";

interface SpotStatusLineProps {
  assessment: SpotAssessment;
  isOverdue: boolean;
  text: SpotRowText;
}

export function SpotStatusLine({ assessment, isOverdue, text }: SpotStatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <AttentionChip attention={assessment.attention} />
      {assessment.earlierWarning && text.earlierWarning && (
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
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  reminder: { marginLeft: "auto" },
});
