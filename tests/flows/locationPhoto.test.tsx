import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { insertStubLocationPhoto } from "@tests/builders/stubSpots";
import { tapArea } from "@tests/setup/bodySteps";
import { pressShutter } from "@tests/setup/captureSteps";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { renderSkinJpeg } from "@tests/setup/skinImages";
import { chooseMenuAction, openSpot, pressButton } from "@tests/setup/spotSteps";

import { ERROR_TEXT } from "@/constants/text/errors";
import { listSpots } from "@/lib/operations/spots/listSpots";

const REPORTS_WARNING = /Saved reports that include this spot are deleted too/;

async function launchSpotDetail({ hasPhoto = false } = {}) {
  const services = await createOnboardedServices();
  const { spotId } = await seedSpot(services);
  const storedPhoto = hasPhoto ? await insertStubLocationPhoto(services, spotId) : null;
  renderApp(services);
  await openSpot();
  return { services, storedPhoto };
}

async function launchLocationPhoto(options) {
  const result = await launchSpotDetail(options);
  await pressButton(/^(Add|Open) location photo$/);
  return result;
}

async function choosePhoto(services) {
  services.photoPicker.queuePhoto(await renderSkinJpeg());
  await pressButton("Choose from photos");
  await screen.findByText("Tap the spot to mark it");
}

async function markAndSave() {
  await tapArea("marker-editor", [0.25, 0.75]);
  await pressButton("Save");
}

/** Waits for the return to Spot detail. */
async function readLocationPhoto(services) {
  await screen.findByRole("button", { name: "More actions" });
  return (await listSpots(services))[0].location;
}

describe("adding", () => {
  it("stores an unzoomed camera photo with its marker, and measures nothing", async () => {
    const { services } = await launchLocationPhoto();
    await pressButton("Take a photo");
    await pressShutter();

    await markAndSave();

    const { filePath, marker } = await readLocationPhoto(services);
    expect(marker).toEqual([0.25, 0.75]);
    expect(await services.fileStore.listFiles()).toEqual([filePath]);
    expect(services.camera.captures).toMatchObject([{ zoom: 0 }]);
  });

  it("takes the photo with the front camera after a spoken countdown", async () => {
    const { services } = await launchLocationPhoto();
    await pressButton("Take a photo");
    fireEvent.press(await screen.findByRole("switch", { name: "Voice" }));
    fireEvent.press(screen.getByRole("radio", { name: "Timer, 3 s" }));
    await pressButton("Use the front camera");
    await screen.findByRole("switch", { name: "Voice", checked: true });

    await pressShutter();

    await screen.findByText("Tap the spot to mark it");
    expect(services.speaker.spokenTexts).toEqual(["3", "2", "1", "Photo taken"]);
    expect(services.camera.captures).toMatchObject([{ facing: "front" }]);
  });

  it("shows a library photo in Spot detail while the camera is denied", async () => {
    const { services } = await launchLocationPhoto();
    services.camera.permission.status = "denied";
    await pressButton("Take a photo");
    await screen.findByText("Camera access is off");

    await choosePhoto(services);
    await markAndSave();

    expect(await screen.findByRole("button", { name: "Open location photo" })).toBeOnTheScreen();
  });

  it("stays on the screen when the camera is closed", async () => {
    await launchLocationPhoto();
    await pressButton("Take a photo");

    await pressButton("Close the camera");

    expect(await screen.findByText("Show where this spot is")).toBeOnTheScreen();
  });

  it("requires a marker, which a screen reader can place", async () => {
    const { services } = await launchLocationPhoto();
    await choosePhoto(services);
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();

    const photo = screen.getByRole("img", { name: "Location photo without a marker" });
    fireEvent(photo, "accessibilityAction", { nativeEvent: { actionName: "moveUp" } });
    await pressButton("Save");

    expect((await readLocationPhoto(services)).marker).toEqual([0.5, 0.45]);
  });

  it("keeps the photo and marker for a retry when storage is full", async () => {
    const { services } = await launchLocationPhoto();
    await choosePhoto(services);
    services.disk.isFull = true;
    await markAndSave();
    await screen.findByText(ERROR_TEXT.storageFull.title);

    services.disk.isFull = false;
    await pressButton("Save");

    expect((await readLocationPhoto(services)).marker).toEqual([0.25, 0.75]);
  });

  it("leaves no image or file after discarding", async () => {
    const { services } = await launchLocationPhoto();
    await choosePhoto(services);

    await pressButton("Back");
    await pressButton("Discard");

    expect(await readLocationPhoto(services)).toBeNull();
    await waitFor(() => expect(services.imageProcessor.getUnreleasedImageCount()).toBe(0));
    expect(services.fileStore.cacheFiles.size).toBe(0);
  });
});

describe("changing", () => {
  it("moves the marker without a confirmation", async () => {
    const { services, storedPhoto } = await launchLocationPhoto({ hasPhoto: true });

    await markAndSave();

    expect(await readLocationPhoto(services)).toEqual({ ...storedPhoto, marker: [0.25, 0.75] });
  });

  it("replaces the file after warning about reports", async () => {
    const { services, storedPhoto } = await launchLocationPhoto({ hasPhoto: true });
    await pressButton("Replace");
    await choosePhoto(services);
    await markAndSave();

    await screen.findByText(REPORTS_WARNING);
    await pressButton("Replace photo");

    const { filePath } = await readLocationPhoto(services);
    expect(filePath).not.toBe(storedPhoto.filePath);
    expect(await services.fileStore.listFiles()).toEqual([filePath]);
  });

  it("removes the file after warning about reports", async () => {
    const { services } = await launchLocationPhoto({ hasPhoto: true });

    await pressButton("Remove");
    await screen.findByText(REPORTS_WARNING);
    await pressButton("Remove photo");

    expect(await readLocationPhoto(services)).toBeNull();
    expect(await services.fileStore.listFiles()).toEqual([]);
  });

  it("offers a new photo when the file fails to load", async () => {
    await launchLocationPhoto({ hasPhoto: true });

    const photo = await screen.findByTestId("marker-editor-photo");
    fireEvent(photo, "error", { nativeEvent: { error: "not found" } });

    expect(await screen.findByText("This photo is missing")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Take a photo" })).toBeOnTheScreen();
  });
});

describe("the file", () => {
  it("is deleted with the spot", async () => {
    const { services } = await launchSpotDetail({ hasPhoto: true });

    await chooseMenuAction("Edit spot");
    await pressButton("Delete spot");
    await pressButton("Delete");

    await screen.findByText("No spots yet");
    expect(await services.fileStore.listFiles()).toEqual([]);
  });

  it("is deleted with all data", async () => {
    const { services } = await launchSpotDetail({ hasPhoto: true });
    await pressButton("Back");
    fireEvent.press(await screen.findByLabelText("Settings"));

    await pressButton("Delete all data");
    fireEvent.changeText(await screen.findByLabelText("Type DELETE to confirm"), "DELETE");
    await pressButton("Delete all data");

    await screen.findByText("I understand");
    expect(await services.fileStore.listFiles()).toEqual([]);
  });
});
