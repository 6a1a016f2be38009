import { createUnavailableBilling } from "./billing";

it.each(["getPlans", "purchase", "restore", "getEntitlement"] as const)(
  "rejects %s with storeUnavailable",
  async (methodName) => {
    await expect(createUnavailableBilling()[methodName]("productId")).rejects.toMatchObject({
      code: "storeUnavailable",
    });
  },
);
