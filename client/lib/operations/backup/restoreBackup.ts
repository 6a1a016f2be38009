import { openBackupReader } from "@/lib/backup/backupReader";
import { deriveRecordSecrets } from "@/lib/backup/header";
import { formatRecoveryKey, parseRecoveryKey } from "@/lib/backup/recoveryKey";
import { runTransaction } from "@/lib/database/connection";
import { selectSpots } from "@/lib/database/spots";
import { recompareSpots } from "@/lib/operations/backup/restore/recompareSpots";
import {
  createRestoreState,
  type RestoreContext,
} from "@/lib/operations/backup/restore/restoreContext";
import { restoreRecords } from "@/lib/operations/backup/restore/restoreRecords";
import { restoreSettings } from "@/lib/operations/backup/restore/restoreSettings";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { deleteUnreferencedFiles } from "@/lib/operations/storage/files";
import { assertNotCancelled, enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { PickedBackup, RestoreSummary } from "@/types/backup";
import type { ProgressListener } from "@/types/progress";
import type { CoreServices } from "@/types/services";

import { closeBackupReader } from "./pickBackup";

export interface RestoreRequest {
  backup: PickedBackup;
  recoveryKey: string;
  signal?: AbortSignal;
  /** Reports the second phase, which compares the spots that gained photos. */
  onComparisonProgress?: ProgressListener;
}

/**
 * Adds what the phone lacks and overwrites nothing, then closes `backup`. The transaction stays
 * open while the file is read, so no record waits in memory and any failure undoes all of them.
 */
export function restoreBackup(
  services: CoreServices,
  request: RestoreRequest,
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  const { database, fileStore, keyStore } = services;
  return enqueueWrite(async () => {
    const state = createRestoreState(services);
    const isKeyAdopted = await hasNoStoredKey(services);
    let summary: RestoreSummary;
    try {
      summary = await runTransaction(database, (transaction) =>
        restoreContents({ ...state, transaction }, { ...request, isKeyAdopted }, onProgress),
      );
    } catch (error) {
      await deleteUnreferencedFiles(fileStore, state.writtenPaths);
      throw error;
    } finally {
      await closeBackupReader(request.backup.reader);
    }

    if (isKeyAdopted) {
      const recoveryKey = formatRecoveryKey(parseRecoveryKey(request.recoveryKey));
      await keyStore.writeRecoveryKey(recoveryKey).catch((error: unknown) => {
        console.warn("writeRecoveryKey failed, so the next backup generates a new key", error);
      });
    }
    await syncRemindersAfterCommit(services);
    return summary;
  });
}

async function restoreContents(
  context: RestoreContext,
  request: RestoreRequest & { isKeyAdopted: boolean },
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  const { services, counts } = context;
  const { backup, recoveryKey, signal, isKeyAdopted, onComparisonProgress } = request;
  const secrets = deriveRecordSecrets(backup.header, recoveryKey);
  const reader = await openBackupReader(services.cipher, backup.reader, secrets);
  const storedSpots = await selectSpots(context.transaction);

  const { hasSharedSpot } = await restoreRecords(context, { reader, storedSpots }, (progress) => {
    assertNotCancelled(signal);
    onProgress?.(progress);
  });
  await recompareSpots(context, (progress) => {
    assertNotCancelled(signal);
    onComparisonProgress?.(progress);
  });
  const settingsSummary = await restoreSettings(context, {
    manifest: reader.manifest,
    hasSharedSpot,
    wasDatabaseEmpty: storedSpots.length === 0,
    isKeyAdopted,
  });
  assertNotCancelled(signal);
  return { backupCreatedAt: reader.manifest.createdAt, counts, ...settingsSummary };
}

/** A key that cannot be read right now may still exist, and must not be replaced. */
async function hasNoStoredKey({ keyStore }: CoreServices): Promise<boolean> {
  try {
    return (await keyStore.readRecoveryKey()) === null;
  } catch (error) {
    console.warn("readRecoveryKey failed, so the stored key is kept", error);
    return false;
  }
}
