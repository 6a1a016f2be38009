import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot, type PhotoSeed } from "@tests/setup/seedData";
import { findSpotRow, getTimelinePhotos, openSpot, pressButton } from "@tests/setup/spotSteps";

const ADVICE = "See a clinician about this, whatever the measurements say.";

async function renderSpot(photos: PhotoSeed[]) {
  const services = await createOnboardedServices();
  await seedSpot(services, { photos });
  renderApp(services);
  return services;
}

async function selectSymptoms(labels: string[]) {
  await pressButton("Log symptoms");
  for (const name of labels) fireEvent.press(await screen.findByRole("checkbox", { name }));
}

async function clearItchy() {
  await pressButton("Clear itchy");
  await pressButton("Clear symptom");
  await screen.findByText("Cleared: itchy");
}

it("adds symptoms that are logged together to the timeline as one entry", async () => {
  await renderSpot([{}]);
  await openSpot();

  await selectSymptoms(["Itchy", "Bleeding"]);
  await pressButton("Save");

  expect(await screen.findByText("Logged: bleeding, itchy")).toBeOnTheScreen();
});

it("advises care for a spot that has no photo", async () => {
  await renderSpot([]);
  await openSpot();

  await selectSymptoms(["Painful"]);
  await pressButton("Save");

  expect(await screen.findByText(ADVICE)).toBeOnTheScreen();
});

it("disables Save until a symptom is selected", async () => {
  await renderSpot([]);
  await openSpot();

  await selectSymptoms([]);

  expect(await screen.findByRole("button", { name: "Save" })).toBeDisabled();
});

it("keeps the selection when saving fails", async () => {
  const services = await renderSpot([]);
  await openSpot();
  await selectSymptoms(["Bleeding"]);
  services.disk.isFull = true;

  await pressButton("Save");

  expect(await screen.findByText("Not enough space")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Bleeding" })).toBeChecked();
});

it("shows a symptom that was logged with a photo on that photo's timeline row", async () => {
  await renderSpot([{}, { symptomKinds: ["itchy"] }]);

  await openSpot();

  expect(getTimelinePhotos()[0]).toHaveAccessibleName(/^Photo of Feb 10, 2027.*Itchy$/);
});

it("advises care beside a low level, even after a later photo without symptoms", async () => {
  await renderSpot([{ symptomKinds: ["itchy"] }, {}]);

  await openSpot();

  expect(screen.getByText("No change measured in these photos.")).toBeOnTheScreen();
  expect(screen.getByText(ADVICE)).toBeOnTheScreen();
});

it("advises care on the spot's row", async () => {
  await renderSpot([{ symptomKinds: ["itchy"] }]);

  expect(await findSpotRow()).toHaveAccessibleName(/Baseline only.*Itchy\. See a clinician\.$/);
});

it("removes the advice from Spot detail and the row once the symptom is cleared", async () => {
  await renderSpot([{ symptomKinds: ["itchy"] }]);
  await openSpot();

  await clearItchy();
  expect(screen.queryByText(ADVICE)).not.toBeOnTheScreen();
  await pressButton("Back");

  expect(await findSpotRow()).not.toHaveAccessibleName(/clinician/);
});

it("keeps the other symptoms current when one is cleared", async () => {
  await renderSpot([{ symptomKinds: ["bleeding", "itchy"] }]);
  await openSpot();

  await clearItchy();

  expect(screen.getByRole("button", { name: "Clear bleeding" })).toBeOnTheScreen();
  expect(screen.getByText(ADVICE)).toBeOnTheScreen();
});
