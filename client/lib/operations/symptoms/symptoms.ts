import { v4 as createUuid } from "uuid";

import { runTransaction, type Transaction } from "@/lib/database/connection";
import { markSymptomCleared, upsertSymptom } from "@/lib/database/symptoms";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import type { CoreServices } from "@/types/services";
import type { Symptom, SymptomKind } from "@/types/symptom";

export function logSymptoms(
  { database, clock }: CoreServices,
  spotId: string,
  kinds: SymptomKind[],
): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, (transaction) =>
      insertSymptoms(transaction, kinds, { spotId, photoId: null, loggedAt: clock.getNow() }),
    ),
  );
}

/** Ends every current entry of `kind`. The entries stay in the timeline. */
export function clearSymptom(
  { database, clock }: CoreServices,
  spotId: string,
  kind: SymptomKind,
): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, (transaction) =>
      markSymptomCleared(transaction, { spotId, kind, clearedAt: clock.getNow() }),
    ),
  );
}

export async function insertSymptoms(
  transaction: Transaction,
  kinds: SymptomKind[],
  fields: Pick<Symptom, "spotId" | "photoId" | "loggedAt">,
): Promise<void> {
  for (const kind of kinds) {
    await upsertSymptom(transaction, { ...fields, id: createUuid(), kind, clearedAt: null });
  }
}
