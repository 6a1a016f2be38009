import { screen } from "@testing-library/react-native";
import { openCapture } from "@tests/setup/captureSteps";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { renderSkinJpeg } from "@tests/setup/skinImages";
import { pressButton } from "@tests/setup/spotSteps";

it("acceptance 9: a refused camera is explained, with Open Settings and the import", async () => {
  const services = await createOnboardedServices();
  await seedSpot(services);
  services.camera.permission.promptResult = "denied";
  services.photoPicker.queuePhoto(await renderSkinJpeg(), "2027:03:01 10:00:00");
  renderApp(services);

  await openCapture();

  expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();
  expect(screen.getByText(/^Dapple needs the camera to photograph your spots/)).toBeOnTheScreen();

  await pressButton("Open Settings");
  expect(services.camera.openedSettingsCount).toBe(1);

  await pressButton("Choose from photos");
  await pressButton("Save");
  expect(await screen.findByRole("button", { name: /^Baseline photo/ })).toBeOnTheScreen();
});
