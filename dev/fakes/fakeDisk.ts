import { AppError } from "@/types/errors";
import type { Database, ImageProcessor } from "@/types/services";

const WRITE_STATEMENT_PATTERN = /\b(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP|VACUUM)\b/i;

/** Shared by every fake that writes to storage. */
export interface FakeDisk {
  isFull: boolean;
  /** The reserved space is free, which lets one transaction write to a full disk. */
  hasReleasedSpace?: boolean;
}

export function assertFreeSpace(disk: FakeDisk, operation: string): void {
  if (disk.isFull) throw new AppError("storageFull", `disk is full, operation=${operation}`);
}

/** Rejects SQL writes while `disk.isFull`. Reads and transaction control still run. */
export function limitDatabase<T extends Database>(database: T, disk: FakeDisk): T {
  function assertWritable(sql: string): void {
    if (sql === "COMMIT") disk.hasReleasedSpace = false;
    if (WRITE_STATEMENT_PATTERN.test(sql) && !disk.hasReleasedSpace) assertFreeSpace(disk, sql);
  }

  const limitedDatabase: Omit<Database, "moveAside"> = {
    async executeScript(sql) {
      assertWritable(sql);
      return database.executeScript(sql);
    },
    async runStatement(sql, parameters) {
      assertWritable(sql);
      return database.runStatement(sql, parameters);
    },
    async queryRows(sql, parameters) {
      assertWritable(sql);
      return database.queryRows(sql, parameters);
    },
  };
  return { ...database, ...limitedDatabase };
}

/** Rejects `encodeJpeg` while `disk.isFull`, because the phone encodes through a cache file. */
export function limitImageProcessor<T extends ImageProcessor>(processor: T, disk: FakeDisk): T {
  const limitedProcessor: Pick<ImageProcessor, "encodeJpeg"> = {
    async encodeJpeg(image, quality) {
      assertFreeSpace(disk, "encodeJpeg");
      return processor.encodeJpeg(image, quality);
    },
  };
  return { ...processor, ...limitedProcessor };
}
