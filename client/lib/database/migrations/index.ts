import { ANALYSES_VERSION_2 } from "@/lib/database/migrations/002/analyses";
import { PHOTOS_VERSION_2 } from "@/lib/database/migrations/002/photos";
import { RECOVERY_VERSION_2 } from "@/lib/database/migrations/002/recovery";
import { REPORTS_VERSION_2 } from "@/lib/database/migrations/002/reports";
import { SETTINGS_VERSION_2 } from "@/lib/database/migrations/002/settings";
import { SKIN_CHECKS_VERSION_2 } from "@/lib/database/migrations/002/skinChecks";
import { SPOTS_VERSION_2 } from "@/lib/database/migrations/002/spots";
import { ZONES_VERSION_2 } from "@/lib/database/migrations/002/zones";

import { INITIAL_SCHEMA } from "./001-initialSchema";

const VERSION_2_PARTS = [
  SPOTS_VERSION_2,
  PHOTOS_VERSION_2,
  ZONES_VERSION_2,
  SETTINGS_VERSION_2,
  ANALYSES_VERSION_2,
  SKIN_CHECKS_VERSION_2,
  REPORTS_VERSION_2,
  RECOVERY_VERSION_2,
];

/** Entry `n` upgrades `user_version` `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA, VERSION_2_PARTS.join("")];
