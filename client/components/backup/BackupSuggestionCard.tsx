import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { BACKUP_SUGGESTION_TEXT as TEXT } from "@/constants/text/backup";
import { SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useSettings, useUpdateSettings } from "@/hooks/queries/settings";
import { useToast } from "@/hooks/useToast";
import { shouldSuggestBackup } from "@/lib/rules/backupSuggestion";
import type { SpotOverview } from "@/types/spotViews";

export function BackupSuggestionCard({ spots }: { spots: SpotOverview[] }): ReactElement | null {
  const { clock } = useServices();
  const navigation = useNavigation();
  const settings = useSettings();
  const settingsUpdate = useUpdateSettings();
  const { showError } = useToast();

  const photoDates = spots.flatMap(({ latestPhoto }) => latestPhoto?.takenAt ?? []);
  if (!shouldSuggestBackup(settings, photoDates, clock.getNow())) return null;

  function dismissSuggestion(): void {
    settingsUpdate.mutate({ backupPromptDismissedAt: clock.getNow() }, { onError: showError });
  }

  const { lastBackupAt } = settings;
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" variant="smallStrong">
          {lastBackupAt === null ? TEXT.firstTitle : TEXT.laterTitle}
        </AppText>
        <AppText variant="small" color="textMuted">
          {lastBackupAt === null ? TEXT.firstMessage : TEXT.formatLaterMessage(lastBackupAt)}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={TEXT.action}
          icon="upload"
          variant="outline"
          isCompact
          onPress={() => navigation.navigate("Backup")}
        />
        <Button label={TEXT.dismiss} variant="text" isCompact onPress={dismissSuggestion} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.lg },
  text: { gap: SPACING.xxs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
