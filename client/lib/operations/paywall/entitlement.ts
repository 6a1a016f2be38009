import { runRead, runTransaction } from "@/lib/database/connection";
import { selectEntitlement, upsertEntitlement } from "@/lib/database/entitlement";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";
import { isProActive } from "@/lib/rules/paywall/tiers";
import type { Entitlement } from "@/types/entitlement";
import { hasErrorCode } from "@/types/errors";
import type { CoreServices } from "@/types/services";

/** Returns the cached entitlement, with `isPro` false once its grace period has ended. */
export async function loadEntitlement({ database, clock }: CoreServices): Promise<Entitlement> {
  const entitlement = await runRead(database, (reader) => selectEntitlement(reader));
  return { ...entitlement, isPro: isProActive(entitlement, clock.getNow()) };
}

/** Caches the store's answer, unless it is unreachable. Returns whether `isPro` changed. */
export async function refreshEntitlement(services: CoreServices): Promise<boolean> {
  const { isPro: wasPro } = await loadEntitlement(services);
  try {
    await cacheEntitlement(services, await services.billing.getEntitlement());
  } catch (error) {
    if (!hasErrorCode(error, "storeUnavailable")) throw error;
  }
  return (await loadEntitlement(services)).isPro !== wasPro;
}

export async function purchasePlan(services: CoreServices, productId: string): Promise<void> {
  await cacheEntitlement(services, await services.billing.purchase(productId));
}

/** Returns false when the store has no active purchase. */
export async function restorePurchases(services: CoreServices): Promise<boolean> {
  const entitlement = await services.billing.restore();
  await cacheEntitlement(services, entitlement);
  return entitlement.isPro;
}

function cacheEntitlement(
  { database, clock }: CoreServices,
  entitlement: Entitlement,
): Promise<void> {
  return enqueueWrite(() =>
    runTransaction(database, (transaction) =>
      upsertEntitlement(transaction, { ...entitlement, lastCheckedAt: clock.getNow() }),
    ),
  );
}
