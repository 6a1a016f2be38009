import { isEqual } from "es-toolkit";

import type { Transaction } from "@/lib/database/connection";
import { restoreDamagedColumns, selectDamagedItems } from "@/lib/database/damage/damagedRecords";
import { hasIntactJpeg, hasJpegEndMarker } from "@/lib/operations/storage/files";
import type { RestoreCounts } from "@/types/backup";
import type { DamagedRecord } from "@/types/recovery";
import type { CoreServices } from "@/types/services";

export interface SpotGains {
  /** The comparisons of the added photos refer to it. */
  backupBaselineId: string | null;
  addedPhotoIds: Set<string>;
  repairedPhotoIds: Set<string>;
}

/** The state that the steps of one restore share. They all run inside its transaction. */
export interface RestoreContext {
  transaction: Transaction;
  services: Omit<CoreServices, "database">;
  /** Collects the files to delete if the transaction does not commit. Null writes no file. */
  writtenPaths: string[] | null;
  damagedRecords: DamagedRecord[];
  counts: RestoreCounts;
  differingNames: Set<string>;
  /** The spots whose baseline or comparisons may be stale, by id. */
  changedSpots: Map<string, SpotGains>;
}

export async function createRestoreContext(
  fields: Pick<RestoreContext, "transaction" | "services" | "writtenPaths">,
): Promise<RestoreContext> {
  return {
    ...fields,
    damagedRecords: await selectDamagedItems(fields.transaction),
    counts: {
      spotCount: 0,
      photoCount: 0,
      symptomCount: 0,
      visitCount: 0,
      zoneCount: 0,
      zonePhotoCount: 0,
      pinCount: 0,
      repairedPhotoCount: 0,
      repairedRecordCount: 0,
    },
    differingNames: new Set(),
    changedSpots: new Map(),
  };
}

/** No committed row may reference `path`, so that an interrupted restore leaves only orphans. */
export async function writeNewFile(
  { services, writtenPaths }: RestoreContext,
  path: string,
  bytes: Uint8Array | null,
): Promise<void> {
  if (bytes === null || writtenPaths === null) return;
  writtenPaths.push(path);
  await services.fileStore.writeFile(path, bytes);
}

/** False for a JPEG that a backup of version 1 stored although it was cut short. */
export function isIntactJpeg(jpeg: Uint8Array | null): jpeg is Uint8Array {
  return jpeg !== null && hasJpegEndMarker(jpeg);
}

/**
 * Returns the path that holds an intact copy of a stored file. One that is put back gets `newPath`,
 * which takes effect only when the transaction commits.
 */
export async function repairFile(
  context: RestoreContext,
  jpeg: Uint8Array | null,
  { storedPath, newPath }: { storedPath: string; newPath: string },
): Promise<string> {
  if (!isIntactJpeg(jpeg) || (await hasIntactJpeg(context.services.fileStore, storedPath)))
    return storedPath;
  await writeNewFile(context, newPath, jpeg);
  return newPath;
}

/** Puts back the fields of a stored row that were damaged. Must precede any read of that row. */
export async function repairRecord(
  { transaction, damagedRecords, counts }: RestoreContext,
  tableName: string,
  source: { id: string },
): Promise<void> {
  const record = damagedRecords.find(
    (damaged) => damaged.tableName === tableName && damaged.recordId === source.id,
  );
  if (record === undefined) return;
  await restoreDamagedColumns(transaction, record, source);
  counts.repairedRecordCount++;
}

export function hasSameFields<Fields extends object>(
  stored: Fields,
  backedUp: Partial<Fields>,
  names: (keyof Fields)[],
): boolean {
  return names.every(
    (name) => backedUp[name] === undefined || isEqual(stored[name], backedUp[name]),
  );
}
