import { isEqual, pickBy } from "es-toolkit";

import type { Manifest } from "@/lib/backup/records/manifest";
import { DEFAULT_SETTINGS, type Settings } from "@/types/settings";

export interface RestoreTarget {
  settings: Settings;
  /** The phone has a spot of the backup, so it made the backup or has restored it before. */
  hasSharedSpot: boolean;
  isDeviceSecured: boolean;
}

/**
 * Returns the backup's settings that replace no choice of the user. A default value counts as
 * unchosen only on a phone that is new to the backup: elsewhere the user may have gone back to it.
 */
export function selectRestoredSettings(
  backupSettings: Manifest["settings"],
  { settings, hasSharedSpot, isDeviceSecured }: RestoreTarget,
): Partial<Settings> {
  if (hasSharedSpot) return {};
  const candidates = {
    ...backupSettings,
    isAppLockEnabled: backupSettings.isAppLockEnabled && isDeviceSecured,
  };
  return pickBy(
    candidates,
    (value, key) => isEqual(settings[key], DEFAULT_SETTINGS[key]) && !isEqual(value, settings[key]),
  );
}
