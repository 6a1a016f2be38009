import { format, hoursToMilliseconds, parse } from "date-fns";
import { difference } from "es-toolkit";

import { deleteUnreferencedFiles } from "@/lib/operations/storage/files";
import type { CoreServices } from "@/types/services";

const BACKUP_DIRECTORY = "backups/";

/** No row references a backup file, so its name, which the user sees too, holds its local time. */
const PATH_PATTERN = `'${BACKUP_DIRECTORY}Dapple-backup-'yyyy-MM-dd-HHmmss'.dapple'`;

/** An Android recipient can read a shared file long after the share sheet has closed. */
const RETENTION_MS = hoursToMilliseconds(24);

export function createBackupPath(createdAt: Date): string {
  return format(createdAt, PATH_PATTERN);
}

/** The backup files among `paths` that a recipient may still read, oldest first. */
export function selectRetainedBackupPaths(paths: string[], now: Date): string[] {
  return paths.filter((path) => isBackupPath(path) && getAgeMs(path, now) < RETENTION_MS).sort();
}

/** Keeps only the newest retained file, so that with the next one at most two exist. */
export async function deleteEarlierBackups({ fileStore, clock }: CoreServices): Promise<void> {
  const paths = (await fileStore.listFiles()).filter(isBackupPath);
  const retainedPaths = selectRetainedBackupPaths(paths, clock.getNow()).slice(-1);
  await deleteUnreferencedFiles(fileStore, difference(paths, retainedPaths));
}

function isBackupPath(path: string): boolean {
  return path.startsWith(BACKUP_DIRECTORY);
}

/** Absolute, because a change of the clock or the time zone can put the name in the future. */
function getAgeMs(path: string, now: Date): number {
  return Math.abs(now.getTime() - parse(path, PATH_PATTERN, now).getTime());
}
