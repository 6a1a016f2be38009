import { fireEvent, screen } from "@testing-library/react-native";
import { insertStubSpot } from "@tests/builders/stubSpots";
import { setAppState } from "@tests/setup/appState";
import type { TestServices } from "@tests/setup/createTestServices";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices } from "@tests/setup/seedData";
import { addSeconds } from "date-fns";

import { updateSettings } from "@/lib/operations/settings/settings";

export const LOCKED_TITLE = "Dapple is locked";
export const SPOT_LABEL = "Left shoulder mole";
export const SPOT_NOTES = "Noticed in spring";

export async function prepareLockedServices() {
  const services = await createOnboardedServices();
  const { spot } = await insertStubSpot(services, { photoCount: 0, notes: SPOT_NOTES });
  await updateSettings(services, { isAppLockEnabled: true });
  return { services, spot };
}

/** Leaves the app unlocked, with every later prompt refused. */
export async function openUnlockedApp() {
  const phone = await prepareLockedServices();
  renderApp(phone.services);
  await screen.findByText(SPOT_LABEL);
  phone.services.authenticator.mode = "reject";
  return phone;
}

export function leaveApp({ clock }: TestServices, seconds: number) {
  setAppState("inactive");
  setAppState("background");
  clock.setNow(addSeconds(clock.getNow(), seconds));
  setAppState("active");
}

export async function unlockApp({ authenticator }: TestServices) {
  await screen.findByText(/^Still locked/);
  authenticator.mode = "accept";
  fireEvent.press(screen.getByRole("button", { name: "Unlock" }));
}
