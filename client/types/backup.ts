import type { CalendarDay } from "./calendarDay";
import type { DamagedItem } from "./recovery";
import type { FileReader } from "./services";

export interface OmittedPhoto {
  /** Of its spot or zone. */
  name: string;
  takenOn: CalendarDay;
}

/** A finished backup in the data directory, ready for the share sheet. */
export interface BackupFile {
  path: string;
  createdAt: Date;
  byteCount: number;
  spotCount: number;
  photoCount: number;
  /** The photos whose file was missing or cut short, so that only their record is included. */
  omittedPhotos: OmittedPhoto[];
  /** The records that are included without the fields that were damaged. */
  damagedItems: DamagedItem[];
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
  visitCount: number;
  zoneCount: number;
  zonePhotoCount: number;
  pinCount: number;
  /** Photos that the phone already had, and whose missing file was put back. */
  repairedPhotoCount: number;
  /** Records whose damaged fields were put back. */
  repairedRecordCount: number;
}

export interface RestoreSummary {
  backupCreatedAt: Date;
  /** What the backup holds. */
  totals: { spotCount: number; photoCount: number; zoneCount: number };
  /** The spots and zones that the backup has with other details, which stay as on this phone. */
  differingNames: string[];
  /** The spots that are beyond the free limit afterwards, and were not before. */
  pausedLabels: string[];
  counts: RestoreCounts;
  arePreferencesRestored: boolean;
  isAppLockRestored: boolean;
}
