import { INITIAL_SCHEMA } from "./001-initialSchema";

/** Entry `n` upgrades `user_version` `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
