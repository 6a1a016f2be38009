import { screen } from "@testing-library/react-native";

import { openSpot, pressButton } from "./spotScreens";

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

/** Takes a photo on Capture and saves it unchanged in Review. */
export async function takeAndSavePhoto(): Promise<void> {
  await pressShutter();
  await waitForReview();
  await pressButton("Save");
}
