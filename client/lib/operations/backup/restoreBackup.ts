import { differenceBy } from "es-toolkit";

import { openBackupReader } from "@/lib/backup/backupReader";
import { deriveRecordSecrets } from "@/lib/backup/header";
import { runTransaction, runTrialTransaction, type Transaction } from "@/lib/database/connection";
import { selectEntitlement } from "@/lib/database/entitlement";
import { selectSpots } from "@/lib/database/spots";
import { recompareSpots } from "@/lib/operations/backup/restore/recompareSpots";
import {
  createRestoreContext,
  type RestoreContext,
} from "@/lib/operations/backup/restore/restoreContext";
import { restoreRecords } from "@/lib/operations/backup/restore/restoreRecords";
import { adoptRecoveryKey, restoreSettings } from "@/lib/operations/backup/restore/restoreSettings";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { deleteUnreferencedFiles } from "@/lib/operations/storage/files";
import { assertNotCancelled, enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { isProActive, selectPausedSpots } from "@/lib/rules/paywall/tiers";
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

/** Runs the restore's own steps and rolls them back, so the preview cannot differ from the result. */
export function previewRestore(
  services: CoreServices,
  request: RestoreRequest,
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  async function previewContents(transaction: Transaction): Promise<RestoreSummary> {
    const context = await createRestoreContext({ transaction, services, writtenPaths: null });
    return restoreContents(context, request, onProgress);
  }

  return enqueueWrite(() => runTrialTransaction(services.database, previewContents));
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
  const { signal, onComparisonProgress } = request;
  const writtenPaths: string[] = [];

  async function storeContents(transaction: Transaction): Promise<RestoreSummary> {
    const context = await createRestoreContext({ transaction, services, writtenPaths });
    const summary = await restoreContents(context, request, onProgress);
    await recompareSpots(context, (progress) => {
      assertNotCancelled(signal);
      onComparisonProgress?.(progress);
    });
    assertNotCancelled(signal);
    await adoptRecoveryKey(context, request.recoveryKey);
    return summary;
  }

  return enqueueWrite(async () => {
    try {
      const summary = await runTransaction(services.database, storeContents);
      await syncRemindersAfterCommit(services);
      return summary;
    } catch (error) {
      await deleteUnreferencedFiles(services.fileStore, writtenPaths);
      throw error;
    } finally {
      await closeBackupReader(request.backup.reader);
    }
  });
}

async function restoreContents(
  context: RestoreContext,
  { backup, recoveryKey, signal }: RestoreRequest,
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  const { transaction, services, counts } = context;
  backup.reader.seekTo(backup.header.length);
  const reader = await openBackupReader(
    services.cipher,
    backup.reader,
    deriveRecordSecrets(backup.header, recoveryKey),
  );
  const { manifest } = reader;

  const storedSpots = await selectSpots(transaction);
  const spotCount = await restoreRecords(context, { reader, storedSpots }, (progress) => {
    assertNotCancelled(signal);
    onProgress?.(progress);
  });

  const isPro = isProActive(await selectEntitlement(transaction), services.clock.getNow());
  const pausedSpots = differenceBy(
    selectPausedSpots(await selectSpots(transaction), isPro),
    selectPausedSpots(storedSpots, isPro),
    ({ id }) => id,
  );
  return {
    backupCreatedAt: manifest.createdAt,
    totals: { spotCount, photoCount: manifest.photoCount, zoneCount: manifest.zoneCount },
    counts,
    differingNames: [...context.differingNames],
    pausedLabels: pausedSpots.map(({ label }) => label),
    ...(await restoreSettings(context, { manifest, hasSpots: storedSpots.length > 0 })),
  };
}
