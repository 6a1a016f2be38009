import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Warning } from "@/types/attention";

import { AttentionChip } from "./AttentionChip";
import { AttentionReasons } from "./AttentionPanel";

export function EarlierWarningNote({ warning }: { warning: Warning }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.note, { backgroundColor: colors.background }]}>
      <AttentionChip attention={warning.attention} />
      <AppText variant="caption" color="textMuted">
        {ATTENTION_TEXT.formatEarlierWarning(warning.takenOn)}
      </AppText>
      <AttentionReasons
        attention={warning.attention}
        warningAdvice={ATTENTION_TEXT.earlierWarningAdvice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.row },
});
