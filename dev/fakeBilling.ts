import { addYears, subDays } from "date-fns";

import { NO_ENTITLEMENT, type Entitlement, type Plan } from "@/types/entitlement";
import { AppError } from "@/types/errors";
import type { Billing, Clock } from "@/types/services";

import { createMemoryValue, type StoredValue } from "./fakes/storedValue";

export const BILLING_MODES = [
  "available",
  "unavailable",
  "cancelled",
  "refused",
  "expired",
] as const;

export const SUBSCRIPTION_PLAN: Plan = {
  productId: "dapple.pro.yearly",
  kind: "subscription",
  priceText: "$19.99/yr",
};
export const LIFETIME_PLAN: Plan = {
  productId: "dapple.pro.lifetime",
  kind: "lifetime",
  priceText: "$49.99",
};
const PLANS = [SUBSCRIPTION_PLAN, LIFETIME_PLAN];

export interface FakeBilling extends Billing {
  /** "expired" reports any grant as a subscription that ended a day ago, until the next purchase. */
  mode: (typeof BILLING_MODES)[number];
  purchaseCount: number;
  /** Grants Pro without a purchase, as if it had been bought on another phone. */
  grantPro(kind?: Plan["kind"]): Entitlement;
  revokePro(): void;
}

export function createFakeBilling(
  clock: Clock,
  grant: StoredValue<Entitlement> = createMemoryValue(),
): FakeBilling {
  function assertAvailable(): void {
    if (billing.mode === "unavailable") throw new AppError("storeUnavailable", "mode=unavailable");
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertAvailable();
    const now = clock.getNow();
    const entitlement = grant.getValue();
    if (entitlement === null) return NO_ENTITLEMENT;
    if (billing.mode === "expired") {
      const { productId, kind } = SUBSCRIPTION_PLAN;
      return { isPro: false, productId, kind, expiresAt: subDays(now, 1) };
    }
    return { ...entitlement, isPro: entitlement.expiresAt === null || now < entitlement.expiresAt };
  }

  const billing: FakeBilling = {
    mode: "available",
    purchaseCount: 0,
    getEntitlement,
    async getPlans() {
      assertAvailable();
      return PLANS;
    },
    async purchase(productId) {
      billing.purchaseCount += 1;
      assertAvailable();
      if (billing.mode === "cancelled") throw new AppError("purchaseCancelled", "mode=cancelled");
      if (billing.mode === "refused") throw new AppError("purchaseRefused", "mode=refused");
      const plan = PLANS.find((candidate) => candidate.productId === productId);
      if (plan === undefined) throw new AppError("purchaseRefused", `no productId=${productId}`);

      billing.mode = "available";
      return billing.grantPro(plan.kind);
    },
    async restore() {
      const entitlement = await getEntitlement();
      return entitlement.isPro ? entitlement : NO_ENTITLEMENT;
    },
    grantPro(kind = "subscription") {
      const isLifetime = kind === "lifetime";
      const { productId } = isLifetime ? LIFETIME_PLAN : SUBSCRIPTION_PLAN;
      const expiresAt = isLifetime ? null : addYears(clock.getNow(), 1);
      const entitlement = { isPro: true, productId, kind, expiresAt };
      grant.setValue(entitlement);
      return entitlement;
    },
    revokePro: () => grant.setValue(null),
  };
  return billing;
}
