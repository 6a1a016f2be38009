import { screen, waitFor } from "@testing-library/react-native";
import {
  leaveApp,
  LOCKED_TITLE,
  openUnlockedApp,
  prepareLockedServices,
  SPOT_LABEL,
  unlockApp,
} from "@tests/setup/appLockSteps";
import { setAppState } from "@tests/setup/appState";
import { confirmRecoveryKey, openSettingsRow } from "@tests/setup/backupSteps";
import { waitForReview } from "@tests/setup/captureSteps";
import { createPendingCall } from "@tests/setup/pendingCall";
import { renderApp } from "@tests/setup/renderApp";
import { saveReviewedPhoto, takePhoto } from "@tests/setup/reviewSteps";
import { renderSkinJpeg } from "@tests/setup/skinImages";
import { pressButton } from "@tests/setup/spotSteps";
import { addMinutes } from "date-fns";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";
import type { PermissionStatus, PickedPhoto } from "@/types/services";

const FIVE_MINUTES_IN_SECONDS = 300;

async function openPendingPhotoPicker() {
  const { services } = await openUnlockedApp();
  services.photoPicker.queuePhoto(await renderSkinJpeg(), "2026:05:01 10:00:00");
  const pickedPhoto = await services.photoPicker.pickPhoto();
  const picker = createPendingCall<PickedPhoto | null>();
  const pickPhoto = jest.spyOn(services.photoPicker, "pickPhoto").mockReturnValue(picker.promise);
  await pressButton(/^Take first photo/);
  await pressButton("Choose from photos");
  await waitFor(() => expect(pickPhoto).toHaveBeenCalled());
  return { services, closePicker: () => picker.finishCall(pickedPhoto) };
}

it("keeps an unsaved photo beneath the lock", async () => {
  const { services, spot } = await openUnlockedApp();
  await pressButton(/^Take first photo/);
  await takePhoto();

  leaveApp(services, 60);
  await unlockApp(services);
  await saveReviewedPhoto();

  await waitFor(async () => expect((await loadSpotDetail(services, spot.id)).photoCount).toBe(1));
});

it("stays unlocked after 5 minutes in the photo picker, whose result arrives first", async () => {
  const { services, closePicker } = await openPendingPhotoPicker();

  setAppState("background");
  services.clock.setNow(addMinutes(services.clock.getNow(), 5));
  closePicker();
  await waitForReview();
  setAppState("active");

  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});

it("locks after 10 minutes in the photo picker, and keeps the picked photo", async () => {
  const { services, closePicker } = await openPendingPhotoPicker();

  leaveApp(services, 600);
  closePicker();

  expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  await unlockApp(services);
  await waitForReview();
});

it("stays unlocked after 5 minutes in a permission prompt", async () => {
  const { services } = await openUnlockedApp();
  const prompt = createPendingCall<PermissionStatus>();
  const request = jest.spyOn(services.camera, "requestPermission").mockReturnValue(prompt.promise);
  await pressButton(/^Take first photo/);
  await waitFor(() => expect(request).toHaveBeenCalled());

  leaveApp(services, FIVE_MINUTES_IN_SECONDS);

  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});

it("locks after 1 minute in the share sheet", async () => {
  const { services } = await openUnlockedApp();
  const sharing = createPendingCall();
  jest.spyOn(services.shareSheet, "shareFile").mockReturnValue(sharing.promise);
  await openSettingsRow(/^Back up, /);
  await confirmRecoveryKey();
  await pressButton("Create backup");
  await pressButton("Save backup file");

  leaveApp(services, 60);
  sharing.finishCall();

  expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
});

it("does not lock again after a slow passcode entry", async () => {
  const { services } = await prepareLockedServices();
  const prompt = createPendingCall<boolean>();
  const authenticate = jest
    .spyOn(services.authenticator, "authenticateOwner")
    .mockReturnValue(prompt.promise);
  renderApp(services);
  await waitFor(() => expect(authenticate).toHaveBeenCalled());

  setAppState("background");
  services.clock.setNow(addMinutes(services.clock.getNow(), 2));
  prompt.finishCall(true);
  await screen.findByText(SPOT_LABEL);
  setAppState("active");

  expect(screen.getByText(SPOT_LABEL)).toBeVisible();
  expect(authenticate).toHaveBeenCalledTimes(1);
});
