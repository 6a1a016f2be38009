import type { WideScene } from "@dev/syntheticSkin";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { tapArea } from "@tests/setup/bodySteps";
import { pressShutter } from "@tests/setup/captureSteps";
import type { TestServices } from "@tests/setup/createTestServices";
import { renderApp, waitForWrites } from "@tests/setup/renderApp";
import { confirmDate, takePhoto } from "@tests/setup/reviewSteps";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import {
  getAddedMarkPosition,
  getLargestMarkPosition,
  MARKED_SCENE,
  renderWideJpeg,
  seedZone,
} from "@tests/setup/seedZones";
import { chooseMenuAction, openSpot, pressButton } from "@tests/setup/spotSteps";
import { range } from "es-toolkit";

import { getPointDistance } from "@/lib/geometry/points";
import { listSpots } from "@/lib/operations/spots/listSpots";
import { listZones } from "@/lib/operations/zones/listZones";
import { loadZoneDetail } from "@/lib/operations/zones/loadZoneDetail";
import { searchZone } from "@/lib/operations/zones/searchZone";

const SEARCH_WAIT = { timeout: 30_000 };
const EXIF_DATE = "2027:03:09 10:00:00";
/** The words of a claim that the skin is unchanged. */
const REASSURANCE_PATTERN = /no new|nothing new|unchanged|no change|all clear|looks (fine|good)/i;

jest.setTimeout(60_000);

async function openZoneList() {
  fireEvent.press(await screen.findByLabelText("Body"));
  fireEvent.press(await screen.findByRole("tab", { name: "Skin areas" }));
}

async function launchZone(
  scenes: Partial<WideScene>[],
  prepareData?: (context) => Promise<unknown>,
) {
  const services = await createOnboardedServices();
  const context = {
    services,
    ...(await seedZone(services, { photos: scenes.map((scene) => ({ scene })) })),
  };
  await prepareData?.(context);
  renderApp(services);
  await openZoneList();
  await pressButton(/^Upper back, /);
  await screen.findByText(/Tap any spot to track it/);
  return context;
}

async function importZonePhoto(
  services: TestServices,
  scene: Partial<WideScene>,
  exifDateTime?: string,
) {
  services.photoPicker.queuePhoto(await renderWideJpeg(scene), exifDateTime);
  await pressButton("New photo");
  await pressButton("Choose from photos");
  await screen.findByRole("button", { name: "Retake" });
}

function searchSeededZone({ services, zoneId }) {
  return searchZone(services, zoneId);
}

describe.each(["light", "deep"])("on %s skin", (tone) => {
  it("lists a mark that was added, and tracks it as a new spot with its location", async () => {
    const { services } = await launchZone([{ tone }]);
    await importZonePhoto(services, { ...MARKED_SCENE, tone }, EXIF_DATE);
    await pressButton("Save");
    await screen.findByText("1 mark to check", {}, SEARCH_WAIT);

    await pressButton(/^1 mark to check/);
    await pressButton("Track this spot");
    await screen.findByDisplayValue("Upper back 1");
    await pressButton("Save");
    await pressButton("Close the camera");

    expect(await screen.findByText("That was the last mark")).toBeOnTheScreen();
    const [{ currentSymptoms, location }] = await listSpots(services);
    expect(currentSymptoms).toEqual(["new"]);
    expect(getPointDistance(location.marker, getAddedMarkPosition())).toBeLessThan(0.015);
  });

  it("does not reassure about an unchanged back", async () => {
    const { services } = await launchZone([{ tone }]);
    await importZonePhoto(services, { poseSeed: 2, tone }, EXIF_DATE);

    await pressButton("Save");

    await screen.findByText("Dapple marked nothing", {}, SEARCH_WAIT);
    expect(screen.getByText(/It can miss things, so look through both photos/)).toBeOnTheScreen();
    expect(screen.queryByText(REASSURANCE_PATTERN)).toBeNull();
  });
});

it("adds a suggested area with its first camera photo", async () => {
  const services = await createOnboardedServices();
  renderApp(services);
  await openZoneList();

  fireEvent.press((await screen.findAllByRole("button", { name: "Add an area" }))[0]);
  await pressButton("Left inner arm");
  await pressButton("Take first photo");
  await pressShutter();
  await pressButton("Save");

  expect(await screen.findByText("Nothing to compare yet")).toBeOnTheScreen();
  expect(await listZones(services)).toMatchObject([
    { zone: { bodyArea: "arm", side: "left" }, photoCount: 1 },
  ]);
  await waitFor(() => expect(services.imageProcessor.getUnreleasedImageCount()).toBe(0));
});

it("saves a further spot's close-up in 4 taps, and returns to the area photo", async () => {
  const { services } = await launchZone([{}], (context) =>
    seedSpot(context.services, { reminderMonths: 6 }),
  );

  await tapArea("zone-canvas", getLargestMarkPosition());
  await pressButton("Save");
  await takePhoto();
  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "New photo" })).toBeOnTheScreen();
  expect((await listSpots(services))[1]).toMatchObject({
    spot: { label: "Upper back 2", reminderMonths: 6 },
    photoCount: 1,
  });
});

it("opens the paywall for a tap at the free limit", async () => {
  await launchZone([{}], ({ services }) => Promise.all(range(3).map(() => seedSpot(services))));

  await tapArea("zone-canvas", [0.5, 0.5]);

  expect(await screen.findByRole("button", { name: /^Restore/ })).toBeOnTheScreen();
});

it("asks for the date of an import that has none", async () => {
  const { services, zoneId } = await launchZone([{}]);
  await importZonePhoto(services, { poseSeed: 2 });

  await pressButton("Save");
  await confirmDate(new Date(2026, 4, 1));
  await screen.findByText(/^This is older than the photo of/);
  await pressButton("Save");

  await screen.findByText("Dapple marked nothing", {}, SEARCH_WAIT);
  expect((await loadZoneDetail(services, zoneId)).photos[0].takenOn).toBe("2026-05-01");
});

describe("the review", () => {
  const TWO_MARKS = {
    ...MARKED_SCENE,
    addedMarks: [...MARKED_SCENE.addedMarks, { centerMm: [55, -20], diameterMm: 5 }],
  };

  it("dismisses one mark on a double tap", async () => {
    const { services } = await launchZone([{}, TWO_MARKS], searchSeededZone);
    await pressButton(/^2 marks to check/);

    await pressButton("Not a new spot");
    await screen.findByText("Mark 2 of 2");
    fireEvent.press(screen.getByRole("button", { name: "Not a new spot" }));
    await waitForWrites();

    expect(await listZones(services)).toMatchObject([{ unansweredMarkCount: 1 }]);
  });

  it("lists a mark again on Undo", async () => {
    await launchZone([{}, MARKED_SCENE], searchSeededZone);
    await pressButton(/^1 mark to check/);
    await pressButton("Not a new spot");

    await pressButton("Undo last answer");

    expect(await screen.findByText("Is this mark new?")).toBeOnTheScreen();
  });
});

it("names the reports and the unanswered marks before it deletes an area", async () => {
  const { services } = await launchZone([{}, MARKED_SCENE], searchSeededZone);

  await chooseMenuAction("Delete area");
  await screen.findByText(/any saved reports that show one\. You also lose 1 mark/);
  await pressButton("Delete");

  expect(await screen.findByText("Notice new spots")).toBeOnTheScreen();
  expect(await listZones(services)).toEqual([]);
});

it("lets a screen reader place a spot's location from Spot detail", async () => {
  const services = await createOnboardedServices();
  await seedZone(services, { photos: [{}] });
  await seedSpot(services);
  renderApp(services);
  await openSpot();

  await pressButton("Mark it on a photo");
  const photo = await screen.findByRole("img", { name: "Area photo without a marker" });
  fireEvent(photo, "accessibilityAction", { nativeEvent: { actionName: "moveUp" } });
  await pressButton("Save");

  await screen.findByRole("button", { name: "Move marker" });
  expect((await listSpots(services))[0].location.marker).toEqual([0.5, 0.45]);
});
