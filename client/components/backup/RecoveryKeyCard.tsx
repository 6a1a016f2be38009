import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { RECOVERY_KEY_TEXT } from "@/constants/text/backup";
import { SPACING } from "@/constants/theme";
import { useToast } from "@/hooks/ui/useToast";
import { splitRecoveryKey } from "@/lib/backup/recoveryKey";

/** Window width, divided by the font scale, from which four groups fit in a row. */
const MIN_FOUR_COLUMN_WIDTH = 360;

/** The groups are numbered, so that nobody copies them column by column. */
export function RecoveryKeyCard({ recoveryKey }: { recoveryKey: string }): ReactElement {
  const { showToast, showError } = useToast();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_FOUR_COLUMN_WIDTH;

  function copyKey(): void {
    setStringAsync(recoveryKey).then(() => showToast(RECOVERY_KEY_TEXT.copied), showError);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.groups}>
        {splitRecoveryKey(recoveryKey).map((group, index) => (
          <View key={index} style={isWide ? styles.quarterGroup : styles.halfGroup}>
            <AppText aria-hidden variant="caption" color="textMuted">
              {index + 1}
            </AppText>
            <AppText
              testID="recoveryKeyGroup"
              aria-label={RECOVERY_KEY_TEXT.formatGroupLabel(index + 1, group)}
              variant="subheading"
            >
              {group}
            </AppText>
          </View>
        ))}
      </View>
      <Button
        label={RECOVERY_KEY_TEXT.copy}
        icon="copy"
        variant="outline"
        isCompact
        onPress={copyKey}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  groups: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
  },
  quarterGroup: { width: "25%", alignItems: "center" },
  halfGroup: {
    width: "50%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
});
