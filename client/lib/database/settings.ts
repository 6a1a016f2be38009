import { z } from "zod";

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "@/types/settings";

import type { ReadHandle, Transaction } from "./connection";
import { booleanColumn, selectRecords, timestampColumn, upsertRecord } from "./rows";

export const settingsRowSchema = settingsSchema.extend({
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

export async function selectSettings(reader: ReadHandle): Promise<Settings> {
  const rows = await selectRecords(reader, settingsRowSchema, "SELECT * FROM settings");
  return rows.at(0) ?? DEFAULT_SETTINGS;
}

export function upsertSettings(transaction: Transaction, settings: Settings): Promise<void> {
  return upsertRecord(transaction, "settings", keyedSettingsSchema, { id: 1, ...settings });
}
