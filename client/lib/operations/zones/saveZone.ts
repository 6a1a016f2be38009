import { v4 as createUuid } from "uuid";

import { runTransaction } from "@/lib/database/connection";
import { selectZone, upsertZone } from "@/lib/database/zones";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";
import type { Zone, ZoneFormValues } from "@/types/zone";

export type NewZone = ZoneFormValues & Pick<Zone, "suggestionId">;

/** Returns the new zone's id. */
export function createZone({ database, clock }: CoreServices, values: NewZone): Promise<string> {
  return enqueueWrite(async () => {
    const now = clock.getNow();
    const zone = {
      ...values,
      id: createUuid(),
      selfCheckedAt: null,
      createdAt: now,
      updatedAt: now,
    };
    await runTransaction(database, (transaction) => upsertZone(transaction, zone));
    return zone.id;
  });
}

export function updateZone(
  services: CoreServices,
  zoneId: string,
  changes: Partial<ZoneFormValues>,
): Promise<void> {
  const { database, clock } = services;
  return enqueueWrite(async () => {
    await runTransaction(database, async (transaction) => {
      const zone = await selectZone(transaction, zoneId);
      await upsertZone(transaction, { ...zone, ...changes, updatedAt: clock.getNow() });
    });
    await syncRemindersAfterCommit(services);
  });
}
