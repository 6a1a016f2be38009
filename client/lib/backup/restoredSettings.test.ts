import { manifestSchema } from "@/lib/backup/records/manifest";
import { DEFAULT_SETTINGS, settingsSchema } from "@/types/settings";

import { selectRestoredSettings } from "./restoredSettings";

const FRESH_INSTALL = { settings: DEFAULT_SETTINGS, hasSpots: false, isDeviceSecured: true };

it("covers every setting except the two that a restore derives", () => {
  const backedUpNames = Object.keys(manifestSchema.shape.settings.shape);

  expect([...backedUpNames, "isRecoveryKeyConfirmed", "lastBackupAt"].sort()).toEqual(
    Object.keys(settingsSchema.shape).sort(),
  );
});

it("replaces a default value", () => {
  const changes = selectRestoredSettings({ ...DEFAULT_SETTINGS, reminderHour: 8 }, FRESH_INSTALL);

  expect(changes).toEqual({ reminderHour: 8 });
});

it("keeps a value that the user changed", () => {
  const target = { ...FRESH_INSTALL, settings: { ...DEFAULT_SETTINGS, reminderHour: 6 } };

  expect(selectRestoredSettings({ ...DEFAULT_SETTINGS, reminderHour: 8 }, target)).toEqual({});
});

it("keeps a default value on a phone that has spots", () => {
  const target = { ...FRESH_INSTALL, hasSpots: true };

  expect(selectRestoredSettings({ ...DEFAULT_SETTINGS, overlayGhost: true }, target)).toEqual({});
});

it("never disables the app lock", () => {
  const target = { ...FRESH_INSTALL, settings: { ...DEFAULT_SETTINGS, isAppLockEnabled: true } };

  expect(selectRestoredSettings(DEFAULT_SETTINGS, target)).toEqual({});
});

it.each([
  [true, { isAppLockEnabled: true }],
  [false, {}],
])("with isDeviceSecured=%p restores the app lock as %p", (isDeviceSecured, expectedChanges) => {
  const backupSettings = { ...DEFAULT_SETTINGS, isAppLockEnabled: true };

  expect(selectRestoredSettings(backupSettings, { ...FRESH_INSTALL, isDeviceSecured })).toEqual(
    expectedChanges,
  );
});
