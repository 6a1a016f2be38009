import { createTestServices } from "@tests/setup/createTestServices";

import type { Services } from "@/types/services";

import { trackSystemUi } from "./trackSystemUi";

const SYSTEM_UI_CALLS: Record<string, (services: Services) => Promise<unknown>> = {
  "photo picker": ({ photoPicker }) => photoPicker.pickPhoto(),
  "document picker": ({ documentPicker }) => documentPicker.pickFile(),

  "camera permission prompt": ({ camera }) => camera.requestPermission(),
  "notification permission prompt": ({ reminderScheduler }) =>
    reminderScheduler.requestPermission(),
  "authentication prompt": ({ authenticator }) => authenticator.authenticateOwner(""),
  "purchase sheet": ({ billing }) => billing.purchase(""),
};

it.each(Object.entries(SYSTEM_UI_CALLS))("tracks the %s until it settles", async (_, openUi) => {
  const { services, isSystemUiOpen } = trackSystemUi(createTestServices());

  const call = openUi(services);
  expect(isSystemUiOpen()).toBe(true);
  await Promise.allSettled([call]);

  expect(isSystemUiOpen()).toBe(false);
});

it("passes other methods through untracked", async () => {
  const { services, isSystemUiOpen } = trackSystemUi(createTestServices());

  const call = services.camera.getPermission();

  expect(isSystemUiOpen()).toBe(false);
  expect(await call).toBe("undetermined");
});
