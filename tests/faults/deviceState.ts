import { createTestServices, type TestServices } from "@tests/setup/createTestServices";
import { createHash } from "node:crypto";

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Returns an independent phone with the same database, files, reminders and recovery key. */
export async function cloneServices(source: TestServices): Promise<TestServices> {
  const clone = createTestServices();
  clone.database.importBytes(await source.database.exportBytes());
  for (const path of await source.fileStore.listFiles()) {
    await clone.fileStore.writeFile(path, await source.fileStore.readFile(path));
  }
  clone.reminderScheduler.permission.status = "granted";
  for (const reminder of await source.reminderScheduler.listReminders()) {
    await clone.reminderScheduler.scheduleReminder(reminder);
  }
  const recoveryKey = await source.keyStore.readRecoveryKey();
  if (recoveryKey !== null) await clone.keyStore.writeRecoveryKey(recoveryKey);
  return clone;
}

/** Returns one sorted line for every row, file, cache file and reminder. */
export async function readDeviceState(services: TestServices): Promise<string[]> {
  const { database, fileStore, reminderScheduler, keyStore } = services;
  const lines = [`recoveryKey ${await keyStore.readRecoveryKey()}`];

  const tables = await database.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  for (const { name } of tables) {
    const rows = await database.queryRows(`SELECT * FROM ${name}`);
    lines.push(`table ${name}`, ...rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  for (const path of await fileStore.listFiles()) {
    const hash = createHash("sha1").update(await fileStore.readFile(path));
    lines.push(`file ${path} ${hash.digest("base64")}`);
  }
  for (const uri of fileStore.cacheFiles.keys()) lines.push(`cache ${uri}`);
  for (const reminder of await reminderScheduler.listReminders()) {
    lines.push(`reminder ${JSON.stringify(reminder)}`);
  }
  return lines.sort();
}

/** Masks the ids that `knownState` lacks, because each run of an operation generates new ones. */
export function maskNewIds(state: string[], knownState: string[]): string[] {
  const knownIds = new Set(knownState.join().match(UUID_PATTERN));
  return state
    .map((line) => line.replace(UUID_PATTERN, (id) => (knownIds.has(id) ? id : "new-id")))
    .sort();
}
