import { AppError } from "@/types/errors";

/** No library reports a full disk by code. These are the POSIX, Cocoa 640 and SQLite messages. */
const DISK_FULL_PATTERN =
  /ENOSPC|No space left on device|Code=640|out of space|isn.t enough space|database or disk is full/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}

/** Runs `write`, and rethrows a disk-full error as `storageFull` and any other error unchanged. */
export async function mapDiskFullError<Result>(
  write: () => Result | Promise<Result>,
  isDiskFull: (error: unknown) => boolean = isDiskFullError,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    throw new AppError("storageFull", "write failed: the disk is full", { cause: error });
  }
}
