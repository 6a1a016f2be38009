import type { PhotoRecord } from "@/lib/backup/records/photo";
import type { SpotRecord } from "@/lib/backup/records/spot";
import type { ZonePhotoRecord, ZoneRecord } from "@/lib/backup/records/zone";

export interface SpotEntry extends Omit<SpotRecord, "hasLocationJpeg"> {
  /** The zone that a version 1 location photo becomes. `locations` refers to its photo. */
  locationZone?: { record: ZoneRecord; photoEntry: ZonePhotoEntry };
}

/** A photo with its files. Null stands for a file that it lacked when the backup was made. */
export interface PhotoEntry extends Pick<PhotoRecord, "photo"> {
  jpeg: Uint8Array | null;
  thumbnailJpeg: Uint8Array | null;
  shotJpeg: Uint8Array | null;
}

export type ZonePhotoEntry = Pick<ZonePhotoRecord, "photo"> &
  Pick<PhotoEntry, "jpeg" | "thumbnailJpeg">;
