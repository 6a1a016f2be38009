export type SqlValue = string | number | null;

/**
 * One SQLite connection, opened on first use. A failed open is attempted again by the next call.
 * Every method rejects with `storageFull` on a full disk.
 */
export interface Database {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows(sql: string, parameters?: SqlValue[]): Promise<unknown[]>;
  /** Moves the database into `directoryPath` of the file store. The next call opens an empty one. */
  moveAside(directoryPath: string): Promise<void>;
}

/** Appends to a temporary file, which appears at its final path only on `commitFile`. */
export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  commitFile(): Promise<void>;
  discardFile(): Promise<void>;
}

export interface FileReader {
  byteLength: number;
  /** Returns the next `byteCount` bytes, or fewer at the end of the file. */
  readBytes(byteCount: number): Promise<Uint8Array>;
  /** Sets the position of the next read. */
  seekTo(offset: number): void;
  closeFile(): Promise<void>;
}

/**
 * The app's private files. Paths are relative to the data directory, such as `photos/<id>.jpg`.
 * Writes create parent directories, never leave a partial file, and reject with `storageFull`.
 */
export interface FileStore {
  /** A URI for image views, the image processor and the share sheet. Performs no I/O. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Rejects with `fileMissing`. */
  readFile(path: string): Promise<Uint8Array>;
  /** The last `byteCount` bytes, or all of a shorter file. Null for a missing file. */
  readFileEnd(path: string, byteCount: number): Promise<Uint8Array | null>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  openWriter(path: string): Promise<FileWriter>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Resolves when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** The paths of all files, in every subdirectory. A name without a dot is a directory. */
  listFiles(): Promise<string[]>;
  getTotalByteCount(): Promise<number>;
  /** Deletes what the camera, pickers, manipulator, printer and interrupted writers left behind. */
  clearCache(): Promise<void>;
  /** Occupies enough space for one transaction, unless it already does. */
  reserveSpace(): Promise<void>;
  releaseReservedSpace(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to null on cancel. `closeFile` deletes the picker's copy. */
  pickFile(): Promise<FileReader | null>;
}
