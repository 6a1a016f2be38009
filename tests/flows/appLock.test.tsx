import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import {
  leaveApp,
  LOCKED_TITLE,
  openUnlockedApp,
  prepareLockedServices,
  SPOT_LABEL,
  SPOT_NOTES,
  unlockApp,
} from "@tests/setup/appLockSteps";
import { setAppState } from "@tests/setup/appState";
import { relaunchApp, renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices } from "@tests/setup/seedData";
import { pressButton } from "@tests/setup/spotSteps";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { loadSettings } from "@/lib/operations/settings/settings";

async function toggleLockSetting() {
  fireEvent.press(await screen.findByLabelText("Settings"));
  fireEvent.press(await screen.findByRole("switch", { name: /^App lock/ }));
}

describe("at launch", () => {
  it("hides the spots from sight and from screen readers until the owner authenticates", async () => {
    const { services } = await prepareLockedServices();
    services.authenticator.mode = "reject";

    renderApp(services);

    expect(await screen.findByText(SPOT_LABEL, { includeHiddenElements: true })).not.toBeVisible();
    expect(screen.queryByText(SPOT_LABEL)).toBeNull();
    await unlockApp(services);
    expect(await screen.findByText(SPOT_LABEL)).toBeVisible();
  });

  it("prompts once without a tap", async () => {
    const { services } = await openUnlockedApp();

    expect(services.authenticator.promptTexts).toEqual(["Unlock Dapple"]);
  });

  it("draws the lock screen in a layer above native modals", async () => {
    const { services } = await prepareLockedServices();
    services.authenticator.mode = "reject";

    renderApp(services);
    await screen.findByText(LOCKED_TITLE);

    const layer = screen.UNSAFE_getByType(Platform.OS === "ios" ? FullWindowOverlay : Modal);
    expect(layer.findAllByProps({ children: LOCKED_TITLE })).not.toEqual([]);
  });

  it("stays locked when the authenticator fails", async () => {
    const { services } = await prepareLockedServices();
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    jest.spyOn(services.authenticator, "isDeviceSecured").mockRejectedValue(new Error("native"));

    renderApp(services);

    expect(await screen.findByText(/^Still locked/)).toBeVisible();
  });

  it("opens for the owner whose passcode was removed", async () => {
    const { services } = await prepareLockedServices();
    services.authenticator.mode = "notSecured";

    renderApp(services);

    expect(await screen.findByText(SPOT_LABEL)).toBeVisible();
  });
});

describe("in the background", () => {
  it("stays unlocked for 59 seconds", async () => {
    const { services } = await openUnlockedApp();

    leaveApp(services, 59);

    expect(screen.getByText(SPOT_LABEL)).toBeVisible();
  });

  it("locks after 60 seconds", async () => {
    const { services } = await openUnlockedApp();

    leaveApp(services, 60);

    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
    expect(screen.queryByText(SPOT_LABEL)).toBeNull();
  });

  it("does not unlock a locked app after a short absence", async () => {
    const { services } = await openUnlockedApp();
    leaveApp(services, 60);
    await screen.findByText(/^Still locked/);

    leaveApp(services, 1);

    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  });

  it("covers the content, and hides it from the app switcher", async () => {
    const { services } = await openUnlockedApp();

    setAppState("background");

    expect(screen.queryByText(SPOT_LABEL)).toBeNull();
    expect(services.screenPrivacy.isContentHidden).toBe(true);
  });

  it("never locks when the lock is off", async () => {
    const services = await createOnboardedServices();
    renderApp(services);
    await screen.findByText("No spots yet");

    leaveApp(services, 3600);

    expect(screen.getByText("No spots yet")).toBeVisible();
    expect(services.authenticator.promptTexts).toEqual([]);
  });

  it("keeps a form's text beneath the lock", async () => {
    const { services } = await openUnlockedApp();
    await pressButton("New spot");
    await userEvent.paste(await screen.findByLabelText("Name"), "Right knee");

    leaveApp(services, 60);
    await unlockApp(services);

    expect(await screen.findByDisplayValue("Right knee")).toBeVisible();
  });

  it("hides an open dialog while locked", async () => {
    const { services } = await openUnlockedApp();
    await pressButton("New spot");
    await userEvent.paste(await screen.findByLabelText("Name"), "Right knee");
    await pressButton("Close");
    await screen.findByTestId("dialog");

    leaveApp(services, 60);

    expect(screen.queryByTestId("dialog", { includeHiddenElements: true })).toBeNull();
    await unlockApp(services);
    expect(await screen.findByTestId("dialog")).toBeOnTheScreen();
  });
});

describe("a notification tap", () => {
  it("that launches the app opens the spot only beneath the lock", async () => {
    const { services, spot } = await prepareLockedServices();
    services.authenticator.mode = "reject";
    services.reminderScheduler.tapReminder(spot.id);

    renderApp(services);

    expect(await screen.findByText(SPOT_NOTES, { includeHiddenElements: true })).not.toBeVisible();
    await unlockApp(services);
    expect(await screen.findByText(SPOT_NOTES)).toBeVisible();
  });

  it("that resumes the app leaves it locked", async () => {
    const { services, spot } = await openUnlockedApp();

    leaveApp(services, 60);
    act(() => services.reminderScheduler.tapReminder(spot.id));

    expect(await screen.findByText(SPOT_NOTES, { includeHiddenElements: true })).not.toBeVisible();
    expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
  });
});

describe("the setting", () => {
  it("turns on after authentication, and applies at the next launch", async () => {
    const services = await createOnboardedServices();
    renderApp(services);

    await toggleLockSetting();

    await screen.findByRole("switch", { name: /^App lock/, checked: true });
    expect(services.authenticator.promptTexts).toEqual(["Turn on app lock"]);
    services.authenticator.mode = "reject";
    await relaunchApp(services);
    expect(await screen.findByText(LOCKED_TITLE)).toBeVisible();
  });

  it("stays on when authentication is refused", async () => {
    const { services } = await openUnlockedApp();

    await toggleLockSetting();

    await screen.findByText("App lock was not changed");
    expect((await loadSettings(services)).isAppLockEnabled).toBe(true);
  });

  it("shows the content in the app switcher again once it is off", async () => {
    const { services } = await openUnlockedApp();
    services.authenticator.mode = "accept";

    await toggleLockSetting();

    await waitFor(() => expect(services.screenPrivacy.isContentHidden).toBe(false));
    expect(services.authenticator.promptTexts.at(-1)).toBe("Turn off app lock");
  });

  it("does not turn on for a phone without a passcode", async () => {
    const services = await createOnboardedServices();
    services.authenticator.mode = "notSecured";
    renderApp(services);

    await toggleLockSetting();

    expect(await screen.findByText("Set a passcode first")).toBeOnTheScreen();
    expect((await loadSettings(services)).isAppLockEnabled).toBe(false);
  });

  it("turns off without a prompt once the passcode is removed", async () => {
    const { services } = await openUnlockedApp();
    services.authenticator.mode = "notSecured";

    await toggleLockSetting();

    expect(await screen.findByRole("switch", { name: /^App lock/, checked: false })).toBeVisible();
  });
});
