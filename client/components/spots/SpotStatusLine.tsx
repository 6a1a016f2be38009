import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AttentionChip } from "@/components/AttentionChip";
import { IconLabel } from "@/components/IconLabel";
import { SPACING } from "@/constants/theme";
import type { Attention } from "@/types/attention";

interface SpotStatusLineProps {
  attention: Attention;
  isOverdue: boolean;
  reminderText: string | null;
}

export function SpotStatusLine({
  attention,
  isOverdue,
  reminderText,
}: SpotStatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <AttentionChip attention={attention} />
      {reminderText && (
        <IconLabel
          icon="bell"
          text={reminderText}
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
