import { once } from "es-toolkit";

import { isMatchingKey, readHeader } from "@/lib/backup/header";
import { runRecoverableStep } from "@/lib/operations/storage/writeQueue";
import type { PickedBackup } from "@/types/backup";
import type { CoreServices, FileReader } from "@/types/services";

/**
 * Resolves to null on cancel. Pass the result to `restoreBackup` or `closeBackupReader`. Closing it
 * again has no effect.
 */
export async function pickBackup({ documentPicker }: CoreServices): Promise<PickedBackup | null> {
  const file = await documentPicker.pickFile();
  if (file === null) return null;
  const reader = { ...file, closeFile: once(() => file.closeFile()) };
  try {
    return { reader, header: await readHeader(reader) };
  } catch (error) {
    await closeBackupReader(reader);
    throw error;
  }
}

/** Returns this phone's recovery key if it opens `backup`. An unreadable key counts as none. */
export async function findStoredKey(
  { keyStore }: CoreServices,
  backup: PickedBackup,
): Promise<string | null> {
  try {
    const recoveryKey = await keyStore.readRecoveryKey();
    return recoveryKey !== null && isMatchingKey(backup.header, recoveryKey) ? recoveryKey : null;
  } catch (error) {
    console.warn("readRecoveryKey failed, so the key must be typed", error);
    return null;
  }
}

export function closeBackupReader(reader: FileReader): Promise<void> {
  return runRecoverableStep("closeFile", () => reader.closeFile());
}
