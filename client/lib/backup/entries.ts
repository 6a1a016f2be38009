import type { PhotoRecord, SpotRecord } from "./recordSchemas";

/** A spot with its file. In a backup, `photoCount` photo entries follow it. */
export interface SpotEntry extends Omit<SpotRecord, "hasLocationJpeg"> {
  locationJpeg: Uint8Array | null;
}

/** A photo with its files. Null stands for a file that was missing when the backup was made. */
export interface PhotoEntry extends Pick<PhotoRecord, "photo"> {
  jpeg: Uint8Array | null;
  thumbnailJpeg: Uint8Array | null;
}
