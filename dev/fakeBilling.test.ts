import { createFakeClock } from "@tests/setup/fakeClock";

import { NO_ENTITLEMENT } from "@/types/entitlement";

import { createFakeBilling, LIFETIME_PLAN, SUBSCRIPTION_PLAN } from "./fakeBilling";

function createBilling() {
  return createFakeBilling(createFakeClock(new Date(2027, 2, 1)));
}

it("grants a year of Pro for the subscription", async () => {
  const billing = createBilling();

  await billing.purchase(SUBSCRIPTION_PLAN.productId);

  expect(await billing.getEntitlement()).toMatchObject({
    isPro: true,
    expiresAt: new Date(2028, 2, 1),
  });
});

it.each([
  ["unavailable", "storeUnavailable"],
  ["cancelled", "purchaseCancelled"],
  ["refused", "purchaseRefused"],
])("rejects a purchase in mode %s with %s", async (mode, code) => {
  const billing = Object.assign(createBilling(), { mode });

  await expect(billing.purchase(LIFETIME_PLAN.productId)).rejects.toMatchObject({ code });
});

it("restores nothing in mode expired", async () => {
  const billing = createBilling();
  billing.grantPro();
  billing.mode = "expired";

  expect(await billing.restore()).toEqual(NO_ENTITLEMENT);
});
