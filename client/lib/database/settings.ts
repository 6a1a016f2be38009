import { z } from "zod";

import type { Database } from "@/types/services";
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@/types/settings";

import { booleanColumn, selectRecords, timestampColumn, upsertRecord } from "./rows";

const settingsRowSchema = settingsSchema.extend({
  disclaimerAcceptedAt: timestampColumn.nullable(),
  overlayGhost: booleanColumn,
  isLiveHintsEnabled: booleanColumn,
  isVoiceEnabled: booleanColumn,
  isAutoShutterEnabled: booleanColumn,
  isAppLockEnabled: booleanColumn,
  isRecoveryKeyConfirmed: booleanColumn,
  lastBackupAt: timestampColumn.nullable(),
  backupPromptDismissedAt: timestampColumn.nullable(),
});
const keyedSettingsSchema = settingsSchema.extend({ id: z.literal(1) });

export async function selectSettings(database: Database): Promise<Settings> {
  const rows = await selectRecords(database, settingsRowSchema, "SELECT * FROM settings");
  return rows.at(0) ?? DEFAULT_SETTINGS;
}

export function upsertSettings(database: Database, settings: Settings): Promise<void> {
  return upsertRecord(database, "settings", keyedSettingsSchema, { id: 1, ...settings });
}
