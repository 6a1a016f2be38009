import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { RECOVERY_KEY_TEXT } from "@/constants/text/backup";
import { SPACING } from "@/constants/theme";
import { useToast } from "@/hooks/useToast";
import { splitRecoveryKey } from "@/lib/backup/recoveryKey";

/** Window width, divided by the font scale, from which four groups fit in a row. */
const MIN_FOUR_COLUMN_WIDTH = 360;

export function RecoveryKeyCard({ recoveryKey }: { recoveryKey: string }): ReactElement {
  const { showToast, showError } = useToast();
  const { width, fontScale } = useWindowDimensions();
  const groupWidth = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? "25%" : "50%";

  function copyKey(): void {
    setStringAsync(recoveryKey).then(() => showToast(RECOVERY_KEY_TEXT.copied), showError);
  }

  return (
    <Card style={styles.card}>
      <View testID="recoveryKey" style={styles.groups}>
        {splitRecoveryKey(recoveryKey).map((group, index) => (
          <AppText
            key={index}
            aria-label={RECOVERY_KEY_TEXT.formatGroupLabel(index + 1, group)}
            variant="subheading"
            align="center"
            style={{ width: groupWidth }}
          >
            {group}
          </AppText>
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
});
