import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { BACKUP_SUGGESTION_TEXT as TEXT } from "@/constants/text/backup";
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
    <Notice
      icon="shield"
      title={lastBackupAt === null ? TEXT.firstTitle : TEXT.laterTitle}
      message={lastBackupAt === null ? TEXT.firstMessage : TEXT.formatLaterMessage(lastBackupAt)}
      actions={[
        { label: TEXT.action, onPress: () => navigation.navigate("Backup") },
        { label: TEXT.dismiss, onPress: dismissSuggestion },
      ]}
    />
  );
}
