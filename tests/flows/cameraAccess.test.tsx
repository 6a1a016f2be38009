import { screen, waitFor } from "@testing-library/react-native";
import { setAppState } from "@tests/setup/appState";
import { openCapture } from "@tests/setup/captureSteps";
import { createPendingCall } from "@tests/setup/pendingCall";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { pressButton } from "@tests/setup/spotSteps";
import { addYears } from "date-fns";

async function createServicesWithSpot() {
  const services = await createOnboardedServices();
  await seedSpot(services);
  return services;
}

it("explains the camera while the system prompt is open", async () => {
  const services = await createServicesWithSpot();
  const requestPermission = jest.spyOn(services.camera, "requestPermission");
  requestPermission.mockReturnValue(createPendingCall().promise);
  renderApp(services);

  await openCapture();

  expect(await screen.findByText("Dapple needs the camera")).toBeOnTheScreen();
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it.each(["Continue", "Choose from photos"])(
  "disables %s while the system prompt is open",
  async (name) => {
    const services = await createServicesWithSpot();
    jest.spyOn(services.camera, "requestPermission").mockReturnValue(createPendingCall().promise);
    renderApp(services);

    await openCapture();

    expect(screen.getByRole("button", { name })).toBeDisabled();
  },
);

it("enables the import when the permission request rejects", async () => {
  const services = await createServicesWithSpot();
  jest.spyOn(services.camera, "requestPermission").mockRejectedValue(new Error("no activity"));
  renderApp(services);

  await openCapture();

  await waitFor(() =>
    expect(screen.getByRole("button", { name: "Choose from photos" })).toBeEnabled(),
  );
});

it("starts the camera on return from Settings once it is allowed", async () => {
  const services = await createServicesWithSpot();
  services.camera.permission.status = "denied";
  renderApp(services);
  await openCapture();
  await pressButton("Open Settings");

  setAppState("background");
  services.camera.permission.status = "granted";
  setAppState("active");

  expect(await screen.findByText("Ready")).toBeOnTheScreen();
});

it("disables the shutter when the camera fails to start, until Retry succeeds", async () => {
  const services = await createServicesWithSpot();
  services.camera.isFailing = true;
  renderApp(services);
  await openCapture();
  await screen.findByText("The camera did not respond");
  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();

  services.camera.isFailing = false;
  await pressButton("Retry");

  await screen.findByText("Ready");
  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

it("replaces the camera with an explanation when Pro lapses over the free limit", async () => {
  const services = await createOnboardedServices({ isPro: true });
  for (const label of ["First", "Second", "Third", "Fourth"]) await seedSpot(services, { label });
  renderApp(services);
  await openCapture("Fourth");

  setAppState("background");
  services.billing.revokePro();
  services.clock.setNow(addYears(services.clock.getNow(), 2));
  setAppState("active");

  expect(await screen.findByText("New photos are paused")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Choose from photos" })).toBeNull();
});
