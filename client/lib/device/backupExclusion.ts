import { requireNativeModule } from "expo";
import { Platform } from "react-native";

/** Implemented in modules/backup-exclusion. */
interface BackupExclusionModule {
  excludeFromBackup(directoryUri: string): void;
}

/** On Android, the manifest excludes all of the app's data; see plugins/withBackupExclusion.js. */
export function excludeFromBackup(directoryUri: string): void {
  if (Platform.OS !== "ios") return;
  requireNativeModule<BackupExclusionModule>("BackupExclusion").excludeFromBackup(directoryUri);
}
