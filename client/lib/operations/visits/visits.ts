import { v4 as createUuid } from "uuid";

import { SPOT_STATUS_RULES } from "@/constants/spotStatuses";
import { type ReadHandle, runTransaction } from "@/lib/database/connection";
import { selectEntitlement } from "@/lib/database/entitlement";
import { selectSpot, selectSpots, upsertSpot } from "@/lib/database/spots";
import { deleteVisitRow, selectSpotVisits, upsertVisit } from "@/lib/database/visits";
import { syncRemindersAfterCommit } from "@/lib/operations/reminders/syncReminders";
import { runDeletion } from "@/lib/operations/storage/runDeletion";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { canActivateSpot, isProActive } from "@/lib/rules/paywall/tiers";
import { findRemoval, getVisitedAt } from "@/lib/rules/visits/visitOrder";
import type { CoreServices } from "@/types/services";
import type { Spot, SpotStatus } from "@/types/spot";
import type { Visit, VisitFormValues } from "@/types/visit";

/** Adds a visit, or corrects the one with `visitId`. "Removed it" also sets the spot's status. */
export function saveVisit(
  services: CoreServices,
  spotId: string,
  values: VisitFormValues,
  visitId: string = createUuid(),
): Promise<void> {
  const { database, clock } = services;
  return enqueueWrite(async () => {
    await runTransaction(database, async (transaction) => {
      const now = clock.getNow();
      const spot = await selectSpot(transaction, spotId);
      const stored = (await selectSpotVisits(transaction, spotId)).find(({ id }) => id === visitId);
      // A corrected note must not move the visit past photos that were taken since.
      const visitedAt =
        stored?.visitedOn === values.visitedOn
          ? stored.visitedAt
          : getVisitedAt(values.visitedOn, now);

      await upsertVisit(transaction, { ...values, id: visitId, spotId, visitedAt });
      const status =
        values.outcome === "removed"
          ? "removed"
          : await selectRemainingStatus(transaction, spot, now);
      await upsertSpot(transaction, { ...spot, status, updatedAt: now });
    });
    await syncRemindersAfterCommit(services);
  });
}

export function deleteVisit(
  services: CoreServices,
  { id, spotId }: Pick<Visit, "id" | "spotId">,
): Promise<void> {
  const { clock } = services;
  return enqueueWrite(async () => {
    await runDeletion(services, async (transaction) => {
      const now = clock.getNow();
      const spot = await selectSpot(transaction, spotId);
      await deleteVisitRow(transaction, id);
      const status = await selectRemainingStatus(transaction, spot, now);
      await upsertSpot(transaction, { ...spot, status, updatedAt: now });
    });
    await syncRemindersAfterCommit(services);
  });
}

/** A removed spot whose removal is no longer stored is active again, or archived at the free limit. */
async function selectRemainingStatus(
  reader: ReadHandle,
  spot: Spot,
  now: Date,
): Promise<SpotStatus> {
  if (!SPOT_STATUS_RULES[spot.status].isRemoved) return spot.status;
  if (findRemoval(await selectSpotVisits(reader, spot.id)) !== null) return spot.status;

  const activeSpots = (await selectSpots(reader)).filter(
    ({ status }) => SPOT_STATUS_RULES[status].usesActiveSlot,
  );
  const isPro = isProActive(await selectEntitlement(reader), now);
  return canActivateSpot(activeSpots.length, isPro) ? "active" : "archived";
}
