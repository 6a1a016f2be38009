import { z } from "zod";

import { calendarDaySchema } from "./calendarDay";
import { noteSchema } from "./spot";

export const settingsSchema = z.object({
  disclaimerAcceptedAt: z.date().nullable(),
  reminderHour: z.int().min(0).max(23),
  reminderMinute: z.int().min(0).max(59),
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
  /** The report builder remembers these three. */
  reportPersonName: z.string(),
  reportBirthDay: calendarDaySchema.nullable(),
  reportHistory: noteSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAcceptedAt: null,
  reminderHour: 19,
  reminderMinute: 0,
  overlayGhost: false,
  isLiveHintsEnabled: true,
  captureTimerSeconds: 0,
  isVoiceEnabled: false,
  isAutoShutterEnabled: false,
  isAppLockEnabled: false,
  isRecoveryKeyConfirmed: false,
  lastBackupAt: null,
  backupPromptDismissedAt: null,
  reportPersonName: "",
  reportBirthDay: null,
  reportHistory: "",
};
