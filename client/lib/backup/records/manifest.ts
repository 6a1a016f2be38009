import { z } from "zod";

import { backupNote, backupTimestamp } from "./common";

const settingsSchema = z.object({
  reminderHour: z.int().min(0).max(23),
  reminderMinute: z.int().min(0).max(59).default(0),
  reportPersonName: z.string().default(""),
  reportBirthDay: z.iso.date().nullable().default(null),
  reportHistory: backupNote.default(""),
  overlayGhost: z.boolean(),
  isLiveHintsEnabled: z.boolean(),
  captureTimerSeconds: z.int().min(0),
  isVoiceEnabled: z.boolean(),
  isAutoShutterEnabled: z.boolean(),
  isAppLockEnabled: z.boolean(),
  disclaimerAcceptedAt: backupTimestamp.nullable(),
  backupPromptDismissedAt: backupTimestamp.nullable(),
});

export const manifestSchema = z.object({
  createdAt: backupTimestamp,
  photoCount: z.int().min(0),
  /** This many zone records follow, and then the spots. */
  zoneCount: z.int().min(0).default(0),
  zonePhotoCount: z.int().min(0).default(0),
  maxSpotNumber: z.int().min(0).default(0),
  settings: settingsSchema,
});
export type Manifest = z.infer<typeof manifestSchema>;
