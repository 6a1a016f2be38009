import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { AttentionChip } from "@/components/AttentionChip";
import { formatDate } from "@/constants/text/formats";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { EarlierWarning } from "@/types/attention";

import { AttentionReasons } from "./AttentionPanel";

export function EarlierWarningNote({ warning }: { warning: EarlierWarning }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.note, { backgroundColor: colors.background }]}>
      <AttentionChip attention={warning.attention} />
      <AppText variant="caption" color="textMuted">
        {SPOT_DETAIL_TEXT.formatEarlierWarning(formatDate(warning.takenAt))}
      </AppText>
      <AttentionReasons attention={warning.attention} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.row },
});
