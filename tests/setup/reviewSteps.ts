import { screen } from "@testing-library/react-native";

import { pressShutter } from "./captureSteps";
import { pressButton } from "./spotScreens";

/** Save is enabled once the photo is measured. */
export async function waitForMeasurement(): Promise<void> {
  await screen.findByRole("button", { name: "Save", disabled: false });
}

/** Takes a photo on Capture and waits for its results in Review. */
export async function takePhoto(): Promise<void> {
  await pressShutter();
  await waitForMeasurement();
}

/** Saves in Review and waits for Spot detail. */
export async function saveReviewedPhoto(): Promise<void> {
  await pressButton("Save");
  await screen.findByRole("button", { name: "Add follow-up" });
}
