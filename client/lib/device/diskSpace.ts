import { Paths } from "expo-file-system";

import { isDiskFullError } from "./storageErrors";

/** A file system refuses writes before its free space reaches 0. */
const MIN_FREE_BYTE_COUNT = 10 * 1024 * 1024;

/**
 * Some failures omit their cause, such as a failed file creation on iOS. Free space is read only
 * after a failure, because it omits the purgeable space that the system can free for a write.
 */
export function isCausedByFullDisk(error: unknown, requiredByteCount = 0): boolean {
  return (
    isDiskFullError(error) || Paths.availableDiskSpace < requiredByteCount + MIN_FREE_BYTE_COUNT
  );
}
