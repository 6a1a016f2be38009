import { base64 } from "@scure/base";

import type { Database } from "@/types/services";

import type { FakeServices } from "../fakes/fakeServices";
import type { SampleFile, SampleName } from "../sampleData/sampleFile";

export async function replaceDatabase(database: Database, sql: string): Promise<void> {
  const tables = (await database.queryRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  )) as { name: string }[];
  await database.executeScript(`
    PRAGMA foreign_keys = OFF;
    BEGIN;
    ${tables.map(({ name }) => `DROP TABLE ${name};`).join("")}
    ${sql}
    COMMIT;
    PRAGMA foreign_keys = ON;
  `);
}

/** Replaces everything that the simulated phone stores. */
export async function loadSample(services: FakeServices, name: SampleName): Promise<SampleFile> {
  const { database, fileStore, keyStore } = services;
  const response = await fetch(`/samples/${name}.json`);
  const sample: SampleFile = await response.json();

  await keyStore.deleteRecoveryKey();
  await replaceDatabase(database, sample.sql);
  await Promise.all((await fileStore.listFiles()).map(fileStore.deleteFile));
  await Promise.all(
    Object.entries(sample.files).map(([path, content]) =>
      fileStore.writeFile(path, base64.decode(content)),
    ),
  );
  return sample;
}
