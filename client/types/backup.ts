import type { FileReader } from "./services";

/** A finished backup in the data directory, ready for the share sheet. */
export interface BackupFile {
  path: string;
  createdAt: Date;
  byteCount: number;
  spotCount: number;
  photoCount: number;
  /** Photos and location photos whose file was missing, so that only their record is included. */
  missingFileCount: number;
}

/** A picked file with a valid header. `reader` is positioned after the header. */
export interface PickedBackup {
  reader: FileReader;
  header: Uint8Array;
}

/** What a restore added. */
export interface RestoreCounts {
  spotCount: number;
  photoCount: number;
  symptomCount: number;
  locationPhotoCount: number;
  pinCount: number;
  /** Photos that the phone already had, and whose missing file was put back. */
  repairedPhotoCount: number;
}

export interface RestoreSummary {
  backupCreatedAt: Date;
  counts: RestoreCounts;
  arePreferencesRestored: boolean;
  isAppLockRestored: boolean;
}
