import { z } from "zod";

import {
  cachedEntitlementSchema,
  NO_ENTITLEMENT,
  type CachedEntitlement,
  type Entitlement,
} from "@/types/entitlement";
import type { Database } from "@/types/services";

import { booleanColumn, selectRecords, timestampColumn, upsertRecord } from "./rows";

const entitlementRowSchema = cachedEntitlementSchema.extend({
  isPro: booleanColumn,
  expiresAt: timestampColumn.nullable(),
  lastCheckedAt: timestampColumn,
});
const keyedEntitlementSchema = cachedEntitlementSchema.extend({ id: z.literal(1) });

export async function selectEntitlement(database: Database): Promise<Entitlement> {
  const rows = await selectRecords(database, entitlementRowSchema, "SELECT * FROM entitlement");
  return rows.at(0) ?? NO_ENTITLEMENT;
}

export function upsertEntitlement(database: Database, cached: CachedEntitlement): Promise<void> {
  return upsertRecord(database, "entitlement", keyedEntitlementSchema, { id: 1, ...cached });
}
