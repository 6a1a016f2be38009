import { z } from "zod";

import {
  type CachedEntitlement,
  cachedEntitlementSchema,
  type Entitlement,
  NO_ENTITLEMENT,
} from "@/types/entitlement";

import type { ReadHandle, Transaction } from "./connection";
import { booleanColumn, selectRecords, timestampColumn, upsertRecord } from "./rows";

export const entitlementRowSchema = cachedEntitlementSchema.extend({
  isPro: booleanColumn,
  expiresAt: timestampColumn.nullable(),
  lastCheckedAt: timestampColumn,
});
const keyedEntitlementSchema = cachedEntitlementSchema.extend({ id: z.literal(1) });

export async function selectEntitlement(reader: ReadHandle): Promise<Entitlement> {
  const rows = await selectRecords(reader, entitlementRowSchema, "SELECT * FROM entitlement");
  return rows.at(0) ?? NO_ENTITLEMENT;
}

export function upsertEntitlement(
  transaction: Transaction,
  cached: CachedEntitlement,
): Promise<void> {
  return upsertRecord(transaction, "entitlement", keyedEntitlementSchema, { id: 1, ...cached });
}
