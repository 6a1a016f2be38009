import type { Transaction } from "@/lib/database/connection";
import type { RestoreCounts } from "@/types/backup";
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
  counts: RestoreCounts;
  /** The files to delete if the transaction does not commit. */
  writtenPaths: string[];
  /** The spots that the phone already had, and that gained a photo or a photo's file, by id. */
  changedSpots: Map<string, SpotGains>;
}

export type RestoreState = Omit<RestoreContext, "transaction">;

export function createRestoreState(services: CoreServices): RestoreState {
  return {
    services,
    counts: {
      spotCount: 0,
      photoCount: 0,
      symptomCount: 0,
      locationPhotoCount: 0,
      pinCount: 0,
      repairedPhotoCount: 0,
    },
    writtenPaths: [],
    changedSpots: new Map(),
  };
}

/** No committed row may reference `path`, so that an interrupted restore leaves only orphans. */
export async function writeNewFile(
  { services, writtenPaths }: RestoreContext,
  path: string,
  bytes: Uint8Array | null,
): Promise<void> {
  if (bytes === null) return;
  writtenPaths.push(path);
  await services.fileStore.writeFile(path, bytes);
}
