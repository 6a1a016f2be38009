import { v4 as createUuid } from "uuid";

import { runTransaction } from "@/lib/database/connection";
import { selectMaxSpotNumber, selectSpot, upsertSpot } from "@/lib/database/spots";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";
import type { Spot, SpotFormValues } from "@/types/spot";

export type SpotChanges = Partial<SpotFormValues & Pick<Spot, "status">>;

/** Returns the new spot's id. */
export function createSpot(
  { database, clock }: CoreServices,
  values: SpotFormValues,
): Promise<string> {
  return enqueueWrite(async () => {
    const now = clock.getNow();
    const spot: Omit<Spot, "spotNumber"> = {
      ...values,
      id: createUuid(),
      status: "active",
      baselinePhotoId: null,
      isBaselineChosen: false,
      selfCheckedAt: null,
      remeasuredWarning: null,
      createdAt: now,
      updatedAt: now,
    };
    await runTransaction(database, async (transaction) => {
      const spotNumber = (await selectMaxSpotNumber(transaction)) + 1;
      await upsertSpot(transaction, { ...spot, spotNumber });
    });
    return spot.id;
  });
}

export function updateSpot(
  services: CoreServices,
  spotId: string,
  changes: SpotChanges,
): Promise<void> {
  const { database, clock } = services;
  return enqueueWrite(async () => {
    await runTransaction(database, async (transaction) => {
      const spot = await selectSpot(transaction, spotId);
      await upsertSpot(transaction, { ...spot, ...changes, updatedAt: clock.getNow() });
    });
    await syncRemindersAfterCommit(services);
  });
}
