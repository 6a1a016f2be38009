import { screen, waitFor } from "@testing-library/react-native";
import { leaveApp, LOCKED_TITLE, openUnlockedApp, unlockApp } from "@tests/setup/appLockSteps";
import { setAppState } from "@tests/setup/appState";
import {
  launchCapture,
  openCapture,
  pressShutter,
  toggleSwitch,
  waitForFrames,
  waitForReview,
} from "@tests/setup/captureSteps";
import { pressButton } from "@tests/setup/spotSteps";
import { delay } from "es-toolkit";

import { HINT_DELAY_MS } from "@/hooks/capture/useCaptureHints";
import { AppError } from "@/types/errors";

it.each([
  ["Ready", {}],
  ["Too dark", { exposure: 0.08 }],
  ["Too bright", { exposure: 2 }],
  ["Hold still", { blur: 0.015 }],
  ["Right a little", { offset: [0.16, 0] as [number, number] }],
  ["No spot in view", { hasSpot: false }],
  ["Move closer", { frameWidthMm: 45 }],
  ["Move back", { spotDiameterMm: 13 }],
])("shows %s for a first photo of %j", async (label, scene) => {
  await launchCapture({ scene });

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

it("asks to move back when a follow-up is framed closer than its baseline", async () => {
  await launchCapture({ spot: { photos: [{}] }, scene: { frameWidthMm: 15 } });

  expect(await screen.findByText("Move back")).toBeOnTheScreen();
});

it("ignores the framing of an unusable baseline", async () => {
  const photos = [{ scene: { exposure: 0.08 } }];
  await launchCapture({ spot: { photos }, scene: { frameWidthMm: 15 } });

  expect(await screen.findByText("Ready")).toBeOnTheScreen();
});

it("measures the hints inside the baseline's crop window", async () => {
  await launchCapture({ spot: { photos: [{ cropFraction: 0.5 }] }, scene: { frameWidthMm: 40 } });

  expect(await screen.findByText("Ready")).toBeOnTheScreen();
  expect(screen.getByText("Framed like the baseline")).toBeOnTheScreen();
});

it("gives the opposite direction for the front camera, whose preview is mirrored", async () => {
  const photos = [{ cameraFacing: "front" as const }];
  await launchCapture({ spot: { photos }, scene: { offset: [0.16, 0] } });

  expect(await screen.findByText("Left a little")).toBeOnTheScreen();
});

it("gives a direction for a spot outside the crop window", async () => {
  const photos = [{ cropFraction: 0.3 }];
  await launchCapture({ spot: { photos }, scene: { frameWidthMm: 50, offset: [0, -0.3] } });

  expect(await screen.findByText("Up a little")).toBeOnTheScreen();
});

it("clears the dark hint when the torch is turned on", async () => {
  await launchCapture({ scene: { exposure: 0.08 } });
  await screen.findByText("Too dark");

  await toggleSwitch("Torch");

  expect(await screen.findByText("Ready")).toBeOnTheScreen();
});

it("takes no silent frames when live hints are off", async () => {
  const { services } = await launchCapture({ settings: { isLiveHintsEnabled: false } });
  await screen.findByText("Hints are off");

  await pressShutter();
  await waitForReview();

  expect(services.camera.captures).toMatchObject([{ isSilent: false }]);
});

it("takes no frames in the background, and resumes on return", async () => {
  const { services } = await launchCapture();
  await screen.findByText("Ready");

  setAppState("background");
  const frameCount = services.camera.captures.length;
  await delay(2 * HINT_DELAY_MS);
  expect(services.camera.captures).toHaveLength(frameCount);

  setAppState("active");
  expect(await screen.findByText("Ready")).toBeOnTheScreen();
});

it("keeps the camera off while the app is locked", async () => {
  const { services } = await openUnlockedApp();
  await openCapture();
  await screen.findByText("Ready");

  leaveApp(services, 120);
  await screen.findByText(LOCKED_TITLE);
  expect(screen.queryByTestId("camera-preview", { includeHiddenElements: true })).toBeNull();

  await unlockApp(services);
  expect(await screen.findByText("Ready")).toBeOnTheScreen();
});

it("keeps the camera off while Review is open", async () => {
  await launchCapture();

  await pressShutter();
  await waitForReview();

  expect(screen.queryByTestId("camera-preview", { includeHiddenElements: true })).toBeNull();
});

it("continues after a frame fails", async () => {
  const { services } = await launchCapture();
  await screen.findByText("Ready");
  const encodeJpeg = jest.spyOn(services.imageProcessor, "encodeJpeg");

  encodeJpeg.mockRejectedValue(new AppError("cameraFailed", "injected failure"));
  await screen.findByText("Hints paused");
  encodeJpeg.mockRestore();

  expect(await screen.findByText("Ready")).toBeOnTheScreen();
});

it("takes the photo when a full disk has paused the hints", async () => {
  const { services } = await launchCapture();
  services.disk.isFull = true;
  await screen.findByText("Not enough space. The shutter still works");

  await pressShutter();

  expect(await screen.findByRole("button", { name: "Retake" })).toBeOnTheScreen();
});

it("releases every frame", async () => {
  const { services } = await launchCapture();
  await waitForFrames(services, 2);

  await pressButton("Close the camera");

  await waitFor(() => expect(services.imageProcessor.getUnreleasedImageCount()).toBe(0));
});
