import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setAppState } from "@tests/setup/appState";
import {
  getShots,
  launchCapture,
  pressShutter,
  toggleSwitch,
  waitForFrames,
  waitForReview,
} from "@tests/setup/captureSteps";
import { saveReviewedPhoto, takePhoto } from "@tests/setup/reviewSteps";
import { pressButton } from "@tests/setup/spotSteps";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

/** This many hint frames take longer than a 3 s countdown. */
const COUNTDOWN_FRAME_COUNT = 6;

let mockIsScreenKeptAwake = false;

jest.mock("expo-keep-awake", () => ({
  useKeepAwake: () =>
    jest.requireActual("react").useEffect(() => {
      mockIsScreenKeptAwake = true;
      return () => (mockIsScreenKeptAwake = false);
    }, []),
}));

it("keeps the screen awake only while the camera runs", async () => {
  await launchCapture();
  await screen.findByText("Ready");
  expect(mockIsScreenKeptAwake).toBe(true);

  await takePhoto();

  expect(mockIsScreenKeptAwake).toBe(false);
});

describe("timer", () => {
  it("counts down from the chosen delay, then takes the photo", async () => {
    const { services } = await launchCapture();
    await pressButton("Timer, Off");
    fireEvent.press(await screen.findByRole("tab", { name: "3 s" }));
    await screen.findByRole("tab", { name: "3 s", selected: true });
    await pressButton("Done");

    await pressShutter();
    expect(screen.getByLabelText("Photo in 3 seconds")).toBeOnTheScreen();
    expect(getShots(services)).toHaveLength(0);

    await waitForReview();
    expect(getShots(services)).toHaveLength(1);
  });

  it("takes no hint frame in the last second", async () => {
    const { services } = await launchCapture({ settings: { captureTimerSeconds: 3 } });
    await pressShutter();
    await screen.findByLabelText("Photo in 1 second");
    const frameCount = services.camera.captures.length;

    await waitForReview();

    expect(services.camera.captures.slice(frameCount)).toMatchObject([{ isSilent: false }]);
  });

  it("takes no photo after Cancel", async () => {
    const { services } = await launchCapture({ settings: { captureTimerSeconds: 3 } });
    await pressShutter();

    await pressButton("Cancel the countdown");
    await waitForFrames(services, COUNTDOWN_FRAME_COUNT);

    expect(getShots(services)).toHaveLength(0);
  });

  it("is cancelled when the app goes to the background", async () => {
    await launchCapture({ settings: { captureTimerSeconds: 10 } });
    await pressShutter();

    setAppState("background");
    setAppState("active");
    await screen.findByText("Ready");

    expect(screen.queryByRole("timer")).toBeNull();
  });
});

describe("voice", () => {
  it("speaks a hint once, and again only when it changes", async () => {
    const { services } = await launchCapture({ scene: { exposure: 0.08 } });
    await toggleSwitch("Voice");
    await waitForFrames(services, 3);

    services.camera.scene = {};

    await waitFor(() => expect(services.speaker.spokenTexts).toEqual(["Too dark", "Ready"]));
  });

  it("speaks the countdown and confirms the photo", async () => {
    const settings = { isVoiceEnabled: true, captureTimerSeconds: 3, isLiveHintsEnabled: false };
    const { services } = await launchCapture({ settings });

    await pressShutter();
    await waitForReview();

    expect(services.speaker.spokenTexts).toEqual(["Photo in 3 seconds", "1", "Photo taken"]);
  });

  it("speaks the cancellation of a countdown", async () => {
    const settings = { isVoiceEnabled: true, captureTimerSeconds: 10, isLiveHintsEnabled: false };
    const { services } = await launchCapture({ settings });
    await pressShutter();

    await pressButton("Cancel the countdown");

    expect(services.speaker.spokenTexts).toEqual(["Photo in 10 seconds", "Cancelled"]);
  });

  it("speaks a failed capture before any hint", async () => {
    const { services } = await launchCapture({ settings: { isVoiceEnabled: true } });
    await screen.findByText("Ready");
    services.camera.isFailing = true;

    await pressShutter();
    await screen.findByText("Hints paused");

    expect(services.speaker.spokenTexts).toEqual(["Ready", "No photo. Try again"]);
  });

  it("finishes saying Ready before the automatic countdown", async () => {
    const settings = { isVoiceEnabled: true, isAutoShutterEnabled: true };
    const { services } = await launchCapture({ settings });
    await waitFor(() => expect(services.speaker.spokenTexts).toEqual(["Ready"]));

    await screen.findByRole("timer");

    expect(services.speaker.spokenTexts).toEqual(["Ready", "Photo in 3 seconds"]);
  });

  it("stops speaking when Capture closes", async () => {
    const { services } = await launchCapture({ settings: { isVoiceEnabled: true } });
    await waitFor(() => expect(services.speaker.spokenTexts).toEqual(["Ready"]));

    await pressButton("Close the camera");

    await waitFor(() => expect(services.speaker.stopCount).toBe(1));
  });

  it("is silent by default", async () => {
    const { services } = await launchCapture();

    await screen.findByText("Ready");

    expect(services.speaker.spokenTexts).toEqual([]);
  });
});

describe("front camera", () => {
  it("stores the facing, and no torch", async () => {
    const { services, spotId } = await launchCapture();
    await toggleSwitch("Torch");
    await pressButton("Use the front camera");

    await takePhoto();
    await saveReviewedPhoto();

    const { baseline } = await loadSpotDetail(services, spotId);
    expect(baseline).toMatchObject({ cameraFacing: "front", isTorchOn: false });
  });

  it("mirrors the ghost to match the mirrored preview", async () => {
    const spot = { photos: [{ cameraFacing: "front" as const }] };
    await launchCapture({ spot, settings: { overlayGhost: true } });

    const ghost = await screen.findByRole("img", { name: "Ghost of the baseline photo" });

    expect(ghost).toHaveStyle({ transform: [{ rotate: "0deg" }, { scaleX: -1 }] });
  });
});

describe("automatic shutter", () => {
  const settings = { isAutoShutterEnabled: true };

  it("takes the photo without a tap once the hints stay clear", async () => {
    const { services } = await launchCapture();
    await pressButton("Timer, Off");
    await toggleSwitch(/^Automatic shutter/);

    await pressButton("Done");
    await waitForReview();

    expect(getShots(services)).toHaveLength(1);
  });

  it("takes no photo while a hint shows", async () => {
    const { services } = await launchCapture({ settings, scene: { exposure: 0.08 } });

    await waitForFrames(services, COUNTDOWN_FRAME_COUNT);

    expect(getShots(services)).toHaveLength(0);
  });

  it("abandons its countdown when a hint returns", async () => {
    const { services } = await launchCapture({ settings });
    await screen.findByRole("timer");

    services.camera.scene = { exposure: 0.08 };
    await screen.findByText("Too dark");

    expect(screen.queryByRole("timer")).toBeNull();
  });

  it("is paused by Cancel", async () => {
    const { services } = await launchCapture({ settings });

    await pressButton("Cancel the countdown");
    await waitForFrames(services, COUNTDOWN_FRAME_COUNT);

    expect(screen.queryByRole("timer")).toBeNull();
    expect(screen.queryByRole("button", { name: "Timer, Auto" })).toBeNull();
  });

  it("counts down again after Resume", async () => {
    await launchCapture({ settings });
    await pressButton("Cancel the countdown");

    await pressButton("Resume the automatic shutter");

    expect(await screen.findByRole("timer")).toBeOnTheScreen();
  });

  it("is unavailable without live hints", async () => {
    await launchCapture({ settings: { ...settings, isLiveHintsEnabled: false } });

    await pressButton("Timer, Off");

    expect(await screen.findByRole("switch", { name: /Needs live hints/ })).toBeDisabled();
  });
});
