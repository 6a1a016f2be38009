import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { exportBackup } from "@tests/builders/backup";
import { insertStubSpot } from "@tests/builders/stubSpots";
import { setAppState } from "@tests/setup/appState";
import { chooseBackupFile } from "@tests/setup/backupSteps";
import { TEST_NOW } from "@tests/setup/createTestServices";
import { renderApp, waitForWrites } from "@tests/setup/renderApp";
import { createOnboardedServices } from "@tests/setup/seedData";
import { findSpotRow, pressButton } from "@tests/setup/spotSteps";
import { addYears } from "date-fns";

import { launchApp } from "@/lib/operations/app/launchApp";
import { loadEntitlement, refreshEntitlement } from "@/lib/operations/paywall/entitlement";
import { listSetAsidePhotos } from "@/lib/operations/recovery/setAside";
import { deleteAllData } from "@/lib/operations/settings/deleteAllData";

it("sets an emptied database aside, and restores a backup with the stored key", async () => {
  const services = await createOnboardedServices();
  await insertStubSpot(services);
  const { bytes } = await exportBackup(services);
  services.database.importBytes(new Uint8Array());
  renderApp(services);

  await pressButton("Restore from a backup");
  await pressButton("Set aside and continue");
  fireEvent.press(await screen.findByRole("checkbox", { name: "I understand" }));
  await pressButton("Continue");
  await chooseBackupFile(services, bytes);
  await pressButton("Restore");
  await pressButton("Done");

  expect(await findSpotRow()).toBeOnTheScreen();
  expect(await listSetAsidePhotos(services)).toHaveLength(2);
});

it("sets nothing aside unless the phone's owner authenticates", async () => {
  const services = await createOnboardedServices();
  await insertStubSpot(services);
  services.database.importBytes(new Uint8Array());
  const authenticate = jest
    .spyOn(services.authenticator, "authenticateOwner")
    .mockResolvedValue(false);
  renderApp(services);

  await pressButton("Start over");
  await pressButton("Set aside and continue");
  await waitFor(() => expect(authenticate).toHaveBeenCalled());
  await waitForWrites();

  expect(await listSetAsidePhotos(services)).toEqual([]);
});

it("regains Pro on return to the foreground after a subscription has renewed", async () => {
  const services = await createOnboardedServices();
  services.billing.grantPro("subscription");
  await refreshEntitlement(services);
  renderApp(services);
  await screen.findByText("No spots yet");
  await waitForWrites();

  setAppState("background");
  services.clock.setNow(addYears(TEST_NOW, 2));
  services.billing.grantPro("subscription");
  setAppState("active");

  await waitFor(async () => expect((await loadEntitlement(services)).isPro).toBe(true));
});

it("keeps Pro through Delete all data without the store", async () => {
  const services = await createOnboardedServices({ isPro: true });

  await deleteAllData(services);

  expect((await launchApp(services)).entitlement.isPro).toBe(true);
});
