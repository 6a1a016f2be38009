import type { FakeCamera } from "@dev/fakes/fakeCamera";
import type { SkinScene } from "@dev/syntheticSkin";
import { expect } from "@jest/globals";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { updateSettings } from "@/lib/operations/settings/settings";
import type { Settings } from "@/types/settings";

import type { TestServices } from "./createTestServices";
import { renderApp } from "./renderApp";
import { createOnboardedServices, seedSpot, type SpotSeed } from "./seedData";
import { openSpot, pressButton } from "./spotSteps";

/** Opens Capture from the Spots tab, through Spot detail. */
export async function openCapture(label?: string): Promise<void> {
  await openSpot(label);
  await pressButton(/^(Add follow-up|Take first photo)$/);
  await screen.findByRole("button", { name: "Choose from photos" });
}

/** Waits for the camera to start, then presses the shutter. */
export async function pressShutter(): Promise<void> {
  await screen.findByTestId("camera-preview");
  await pressButton("Take photo");
}

export async function waitForReview(): Promise<void> {
  await screen.findByRole("button", { name: "Retake" });
}

export async function toggleSwitch(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("switch", { name }));
}

/** The captures that the shutter made, without the live hints' frames. */
export function getShots({ camera }: TestServices): FakeCamera["captures"] {
  return camera.captures.filter(({ isSilent }) => !isSilent);
}

/** Resolves once the live hints have taken `frameCount` more frames. */
export async function waitForFrames({ camera }: TestServices, frameCount: number): Promise<void> {
  const expectedCount = camera.captures.length + frameCount;
  await waitFor(() => expect(camera.captures.length).toBeGreaterThanOrEqual(expectedCount));
}

interface CaptureSetup {
  spot?: SpotSeed;
  scene?: Partial<SkinScene>;
  settings?: Partial<Settings>;
}

/** Starts the app with one spot, by default without photos, and opens its Capture. */
export async function launchCapture({ spot, scene = {}, settings = {} }: CaptureSetup = {}) {
  const services = await createOnboardedServices();
  const { spotId } = await seedSpot(services, spot);
  await updateSettings(services, settings);
  services.camera.scene = scene;
  renderApp(services);
  await openCapture(spot?.label);
  return { services, spotId };
}
