import type { Entitlement, Plan } from "../entitlement";

/** Every method rejects with `storeUnavailable` when the store cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Rejects with `purchaseCancelled` or `purchaseRefused`. */
  purchase(productId: string): Promise<Entitlement>;
  /** Resolves to an entitlement of kind "none" when there is nothing to restore. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
