import { addDays } from "date-fns";

import type { Settings } from "@/types/settings";

const BACKUP_INTERVAL_DAYS = 90;

/**
 * `changeDates` holds the `updatedAt` of each spot that has a photo, and the date of each zone's
 * latest photo. A dismissal silences the suggestion for as long as a backup does.
 */
export function shouldSuggestBackup(
  {
    lastBackupAt,
    backupPromptDismissedAt,
  }: Pick<Settings, "lastBackupAt" | "backupPromptDismissedAt">,
  changeDates: Date[],
  now: Date,
): boolean {
  // A date after the clock says nothing about when the backup was made.
  const hasNewerChange = changeDates.some(
    (date) => lastBackupAt === null || lastBackupAt > now || date > lastBackupAt,
  );
  return hasNewerChange && !isRecent(lastBackupAt, now) && !isRecent(backupPromptDismissedAt, now);
}

function isRecent(date: Date | null, now: Date): boolean {
  return date !== null && date <= now && now < addDays(date, BACKUP_INTERVAL_DAYS);
}
