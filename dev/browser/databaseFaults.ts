import { delay } from "es-toolkit";

import type { Database } from "@/types/services";

import { replaceDatabase } from "./loadSample";
import { useSwitches } from "./switchStore";

const SLOW_READ_DELAY_MS = 600;
const PAUSE_POLL_INTERVAL_MS = 50;
/** Leaves out the existence check of the launch, so the first screen stays reachable. */
const CONTENT_READ_PATTERN = /(?<!SELECT 1 )\bFROM (spots|reports)\b/;

async function applyReadFault(): Promise<void> {
  while (useSwitches.getState().reads === "paused") await delay(PAUSE_POLL_INTERVAL_MS);
  const { reads } = useSwitches.getState();
  if (reads === "slow") await delay(SLOW_READ_DELAY_MS);
  if (reads === "failing") throw new Error("disk I/O error");
}

/** Applies the `database` and `reads` switches without changing the stored data. */
export function addDatabaseFaults(database: Database): Database {
  return {
    ...database,
    async moveAside() {
      await replaceDatabase(database, "PRAGMA user_version = 0;");
      useSwitches.setState({ database: "healthy" });
    },

    async queryRows(sql, parameters) {
      const state = useSwitches.getState().database;
      if (state === "unreadable") throw new Error("file is not a database");
      if (state === "tooNew" && sql === "PRAGMA user_version") return [{ user_version: 9999 }];
      if (CONTENT_READ_PATTERN.test(sql)) await applyReadFault();
      return database.queryRows(sql, parameters);
    },
  };
}
