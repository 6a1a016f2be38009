import { z } from "zod";

import type { Database } from "@/types/services";

import { booleanColumn, selectRecord, selectRecords } from "./rows";

const pathRowSchema = z.object({ path: z.string() }).transform(({ path }) => path);

export function selectReferencedPaths(database: Database): Promise<string[]> {
  return selectRecords(
    database,
    pathRowSchema,
    `SELECT filePath AS path FROM photos
     UNION ALL SELECT thumbnailPath FROM photos
     UNION ALL SELECT filePath FROM reports
     UNION ALL SELECT json_extract(locationPhoto, '$.filePath') FROM spots
       WHERE locationPhoto IS NOT NULL`,
  );
}

export function deleteAllRows(database: Database): Promise<void> {
  return database.executeScript(
    "DELETE FROM spots; DELETE FROM reports; DELETE FROM entitlement; DELETE FROM settings;",
  );
}

export async function isDatabaseErased(database: Database): Promise<boolean> {
  const { isErased } = await selectRecord(
    database,
    z.object({ isErased: booleanColumn }),
    "SELECT NOT EXISTS (SELECT 1 FROM settings UNION ALL SELECT 1 FROM spots) AS isErased",
  );
  return isErased;
}

/** Removes deleted content from the free pages and the WAL. Must run outside a transaction. */
export function compactDatabase(database: Database): Promise<void> {
  return database.executeScript("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);");
}
