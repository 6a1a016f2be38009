import { v4 as createUuid } from "uuid";

import { runTransaction } from "@/lib/database/connection";
import { markSymptomCleared, upsertSymptom } from "@/lib/database/symptoms";
import type { Database, CoreServices } from "@/types/services";
import type { Symptom, SymptomKind } from "@/types/symptom";

import { enqueueWrite } from "./writeQueue";

export function logSymptoms(
  { database, clock }: CoreServices,
  spotId: string,
  kinds: SymptomKind[],
): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, () =>
      insertSymptoms(database, kinds, { spotId, photoId: null, loggedAt: clock.getNow() }),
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
    runTransaction(database, () =>
      markSymptomCleared(database, { spotId, kind, clearedAt: clock.getNow() }),
    ),
  );
}

/** Needs a transaction. */
export async function insertSymptoms(
  database: Database,
  kinds: SymptomKind[],
  fields: Pick<Symptom, "spotId" | "photoId" | "loggedAt">,
): Promise<void> {
  for (const kind of kinds) {
    await upsertSymptom(database, { ...fields, id: createUuid(), kind, clearedAt: null });
  }
}
