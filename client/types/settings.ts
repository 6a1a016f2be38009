import { z } from "zod";

export const settingsSchema = z.object({
  disclaimerAcceptedAt: z.date().nullable(),
  reminderHour: z.int().min(0).max(23),
  overlayGhost: z.boolean(),
  isLiveHintsEnabled: z.boolean(),
  /** Delay between the shutter tap and the shot; 0 turns the timer off. */
  captureTimerSeconds: z.int().min(0),
  isVoiceEnabled: z.boolean(),
  isAutoShutterEnabled: z.boolean(),
  isAppLockEnabled: z.boolean(),
  isRecoveryKeyConfirmed: z.boolean(),
  lastBackupAt: z.date().nullable(),
  backupPromptDismissedAt: z.date().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAcceptedAt: null,
  reminderHour: 19,
  overlayGhost: false,
  isLiveHintsEnabled: true,
  captureTimerSeconds: 0,
  isVoiceEnabled: false,
  isAutoShutterEnabled: false,
  isAppLockEnabled: false,
  isRecoveryKeyConfirmed: false,
  lastBackupAt: null,
  backupPromptDismissedAt: null,
};
