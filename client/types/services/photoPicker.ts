export interface PickedPhoto {
  uri: string;
  /** 0 when the picker could not read the dimensions. */
  width: number;
  height: number;
  /** The original's name; null when the system withholds it. */
  fileName: string | null;
  /** EXIF `DateTimeOriginal` as written in the file: `YYYY:MM:DD HH:MM:SS`, local time. */
  exifDateTime: string | null;
  /** Deletes the picker's copy, which still holds the original's GPS data. */
  deleteCopy(): Promise<void>;
}

export interface PhotoPicker {
  /** Resolves to null on cancel. Rejects with `imageUnreadable`. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Resolves to an empty array on cancel. Some Android pickers ignore `selectionLimit`. */
  pickPhotos(selectionLimit: number): Promise<PickedPhoto[]>;
}
