import { useNavigation } from "@react-navigation/native";
import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { BACKUP_SUGGESTION_TEXT as TEXT } from "@/constants/text/backup";
import { RADII, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useSettings, useUpdateSettings } from "@/hooks/settings/queries";
import { useToast } from "@/hooks/ui/useToast";
import { useZoneList } from "@/hooks/zones/queries";
import { shouldSuggestBackup } from "@/lib/rules/backup/backupSuggestion";
import type { SpotOverview } from "@/types/spotViews";

export function BackupSuggestionCard({ spots }: { spots: SpotOverview[] }): ReactElement | null {
  const { clock } = useServices();
  const navigation = useNavigation();
  const settings = useSettings();
  const settingsUpdate = useUpdateSettings();
  const { showError } = useToast();

  const zones = useZoneList().data ?? [];
  const changeDates = [
    ...spots
      .filter(({ location, photoCount }) => photoCount > 0 || location !== null)
      .map(({ spot }) => spot.updatedAt),
    ...compact(zones.map(({ latestPhoto }) => latestPhoto?.takenAt)),
  ];
  if (!shouldSuggestBackup(settings, changeDates, clock.getNow())) return null;

  function dismissSuggestion(): void {
    settingsUpdate.mutate({ backupPromptDismissedAt: clock.getNow() }, { onError: showError });
  }

  const { lastBackupAt } = settings;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ListRow
          icon="upload"
          title={lastBackupAt === null ? TEXT.firstTitle : TEXT.laterTitle}
          subtitle={
            lastBackupAt === null ? TEXT.firstMessage : TEXT.formatLaterMessage(lastBackupAt)
          }
          hasChevron={false}
          onPress={() => navigation.navigate("Backup")}
        />
      </View>
      <IconButton icon="x" label={TEXT.dismiss} color="textMuted" onPress={dismissSuggestion} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADII.row,
  },
  row: { flex: 1 },
});
