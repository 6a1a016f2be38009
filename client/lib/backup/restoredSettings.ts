import { isEqual, pickBy } from "es-toolkit";

import type { Manifest } from "@/lib/backup/records/manifest";
import { DEFAULT_SETTINGS, type Settings } from "@/types/settings";

export interface RestoreTarget {
  settings: Settings;
  hasSpots: boolean;
  isDeviceSecured: boolean;
}

/** Returns the backup's settings that replace a default value, and none on a phone that has spots. */
export function selectRestoredSettings(
  backupSettings: Manifest["settings"],
  { settings, hasSpots, isDeviceSecured }: RestoreTarget,
): Partial<Settings> {
  if (hasSpots) return {};
  const candidates = {
    ...backupSettings,
    isAppLockEnabled: backupSettings.isAppLockEnabled && isDeviceSecured,
  };
  return pickBy(
    candidates,
    (value, key) => isEqual(settings[key], DEFAULT_SETTINGS[key]) && !isEqual(value, settings[key]),
  );
}
