import { isEqual } from "es-toolkit";

import type { Manifest } from "@/lib/backup/records/manifest";
import { formatRecoveryKey, parseRecoveryKey } from "@/lib/backup/recoveryKey";
import { selectRestoredSettings } from "@/lib/backup/restoredSettings";
import { selectSettings, upsertSettings } from "@/lib/database/settings";
import type { RestoreSummary } from "@/types/backup";
import type { Settings } from "@/types/settings";

import type { RestoreContext } from "./restoreContext";

interface SettingsRestore {
  manifest: Manifest;
  /** The phone had spots, so it keeps its settings, and the backup does not hold all that is on it. */
  hasSpots: boolean;
}

export async function restoreSettings(
  { transaction, services: { authenticator } }: RestoreContext,
  { manifest, hasSpots }: SettingsRestore,
): Promise<Pick<RestoreSummary, "arePreferencesRestored" | "isAppLockRestored">> {
  const settings = await selectSettings(transaction);
  const isDeviceSecured = await authenticator.isDeviceSecured();
  const changes = selectRestoredSettings(manifest.settings, {
    settings,
    hasSpots,
    isDeviceSecured,
  });
  const lastBackupAt = settings.lastBackupAt ?? (hasSpots ? null : manifest.createdAt);
  const newSettings: Settings = { ...settings, ...changes, lastBackupAt };
  if (!isEqual(newSettings, settings)) await upsertSettings(transaction, newSettings);

  const { isAppLockEnabled, disclaimerAcceptedAt, backupPromptDismissedAt, ...preferences } =
    changes;
  return {
    arePreferencesRestored: Object.keys(preferences).length > 0,
    isAppLockRestored: isAppLockEnabled === true,
  };
}

/**
 * Makes the backup's key this phone's key, unless the user has confirmed another. Typing it shows
 * that the user saved it. An unconfirmed key has encrypted no backup, so replacing it loses nothing.
 */
export async function adoptRecoveryKey(
  { transaction, services: { keyStore } }: RestoreContext,
  typedKey: string,
): Promise<void> {
  const settings = await selectSettings(transaction);
  const recoveryKey = formatRecoveryKey(parseRecoveryKey(typedKey));
  const storedKey = await keyStore.readRecoveryKey();
  if (storedKey === recoveryKey || (storedKey !== null && settings.isRecoveryKeyConfirmed)) return;

  await keyStore.writeRecoveryKey(recoveryKey);
  await upsertSettings(transaction, { ...settings, isRecoveryKeyConfirmed: true });
}
