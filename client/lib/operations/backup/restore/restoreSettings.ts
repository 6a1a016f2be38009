import { isEqual } from "es-toolkit";

import type { Manifest } from "@/lib/backup/records/manifest";
import { selectRestoredSettings } from "@/lib/backup/restoredSettings";
import { selectSettings, upsertSettings } from "@/lib/database/settings";
import type { RestoreSummary } from "@/types/backup";
import type { Settings } from "@/types/settings";

import type { RestoreContext } from "./restoreContext";

interface SettingsRestore {
  manifest: Manifest;
  hasSharedSpot: boolean;
  /** The phone had no spots, so the backup now holds everything that is on it. */
  wasDatabaseEmpty: boolean;
  /** The backup's key becomes this phone's key. Typing it has shown that the user saved it. */
  isKeyAdopted: boolean;
}

export async function restoreSettings(
  { transaction, services: { authenticator } }: RestoreContext,
  { manifest, hasSharedSpot, wasDatabaseEmpty, isKeyAdopted }: SettingsRestore,
): Promise<Pick<RestoreSummary, "arePreferencesRestored" | "isAppLockRestored">> {
  const settings = await selectSettings(transaction);
  const changes = selectRestoredSettings(manifest.settings, {
    settings,
    hasSharedSpot,
    isDeviceSecured: await authenticator.isDeviceSecured(),
  });
  const newSettings: Settings = {
    ...settings,
    ...changes,
    lastBackupAt: settings.lastBackupAt ?? (wasDatabaseEmpty ? manifest.createdAt : null),
    isRecoveryKeyConfirmed: settings.isRecoveryKeyConfirmed || isKeyAdopted,
  };
  if (!isEqual(newSettings, settings)) await upsertSettings(transaction, newSettings);

  const { isAppLockEnabled, disclaimerAcceptedAt, backupPromptDismissedAt, ...preferences } =
    changes;
  return {
    arePreferencesRestored: Object.keys(preferences).length > 0,
    isAppLockRestored: isAppLockEnabled === true,
  };
}
