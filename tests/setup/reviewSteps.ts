import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import type { TimelinePhoto } from "@/types/spotViews";

import { pressShutter } from "./captureSteps";
import type { TestServices } from "./createTestServices";
import { pickDateTime } from "./fakeViews";
import { selectOption } from "./selectOption";
import { pressButton } from "./spotSteps";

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

/** Fills in New spot from the empty Spots tab, which leads to Capture. */
export async function createSpotInForm(reminderLabel: string): Promise<void> {
  await pressButton("Add spot");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Left shoulder mole");
  selectOption("Body area", "Upper back");
  selectOption("Reminder", reminderLabel);
  await pressButton("Save");
}

/** Imports `bytes` on Capture and waits for its results in Review. */
export async function importPhoto(
  { photoPicker }: TestServices,
  bytes: Uint8Array,
  exifDateTime?: string,
): Promise<void> {
  photoPicker.queuePhoto(bytes, exifDateTime);
  await pressButton("Choose from photos");
  await waitForMeasurement();
}

/** Confirms `date` in the open date picker. */
export async function confirmDate(date: Date): Promise<void> {
  await pickDateTime(date);
  if (Platform.OS === "ios") await pressButton("Done");
}

/** The number in a metric's column, such as 24 for "Area, +24%"; NaN for a missing value. */
export function readMetric(label: string): number {
  const { props } = screen.getByRole("button", { name: new RegExp(`^${label}, `) });
  const name: string = props["aria-label"] ?? props.accessibilityLabel;
  return parseFloat(name.slice(label.length + 2).replace("−", "-"));
}

/** The spot's stored photos, oldest first. */
export async function loadPhotos(services: TestServices, spotId: string): Promise<TimelinePhoto[]> {
  return (await loadSpotDetail(services, spotId)).photos;
}
