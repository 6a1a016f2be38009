import { INITIAL_SCHEMA } from "./001-initialSchema";
import { SCHEMA_VERSION_2 } from "./002-schemaVersion2";

/** Entry `n` upgrades `user_version` `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA, SCHEMA_VERSION_2];
