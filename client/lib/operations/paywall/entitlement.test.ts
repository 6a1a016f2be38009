import { createOnboardedServices } from "@tests/setup/seedData";
import { addDays } from "date-fns";

import { loadEntitlement, refreshEntitlement } from "./entitlement";

let services;
beforeEach(async () => {
  services = await createOnboardedServices({ isPro: true });
});

it.each([
  [3, true],
  [4, false],
])("offline, %i days after expiresAt gives isPro=%s", async (dayCount, expectedIsPro) => {
  services.billing.mode = "unavailable";
  services.clock.setNow(addDays((await loadEntitlement(services)).expiresAt, dayCount));

  await refreshEntitlement(services);

  expect((await loadEntitlement(services)).isPro).toBe(expectedIsPro);
});

it("removes Pro when the store reports an expired subscription", async () => {
  services.billing.mode = "expired";

  await refreshEntitlement(services);

  expect((await loadEntitlement(services)).isPro).toBe(false);
});
