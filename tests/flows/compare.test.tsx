import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { insertStubSpot } from "@tests/builders/stubSpots";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { openSpot, pressButton } from "@tests/setup/spotSteps";

import { ATTENTION_TEXT } from "@/constants/text/attention";

async function openCompare(...scenes) {
  const services = await createOnboardedServices();
  await seedSpot(services, { photos: scenes.map((scene) => ({ scene })) });
  renderApp(services);
  await openSpot();
  await pressButton("Compare");
  await screen.findByText(ATTENTION_TEXT.disclaimer);
  return services;
}

async function selectView(name) {
  fireEvent.press(await screen.findByRole("tab", { name }));
}

it("says that distance was matched for an aligned pair", async () => {
  await openCompare({}, { frameWidthMm: 17, rotationRadians: 0.5 });

  expect(await screen.findByText(/^Distance and light were matched/)).toBeOnTheScreen();
});

it("says that distance was not checked on featureless skin", async () => {
  await openCompare({ hasSkinFeatures: false }, { hasSkinFeatures: false, noiseSeed: 2 });

  expect(await screen.findByText(/^Distance could not be checked, so/)).toBeOnTheScreen();
});

it("labels an unaligned pair as not to scale", async () => {
  await openCompare({ hasSkinFeatures: false }, { hasSkinFeatures: false, noiseSeed: 2 });

  expect(await screen.findAllByText("Not to scale")).toHaveLength(2);
});

it.each([
  ["Similar", { noiseSeed: 2 }],
  ["Changed", { darkening: 0.4 }],
])("leads the color difference with the word %s", async (word, scene) => {
  await openCompare({}, scene);

  expect(await screen.findByRole("button", { name: /^Color · / })).toHaveAccessibleName(
    new RegExp(`, ${word}$`),
  );
});

it("shows no area change for a photo that is too dark", async () => {
  await openCompare({}, { exposure: 0.08, areaGrowthPct: 30 });

  await screen.findByText(/too unclear or too different/);

  expect(screen.getByRole("button", { name: /^Area, –/ })).toBeOnTheScreen();
});

it("mounts only the first tiles of 120 photos in the picker", async () => {
  const services = await createOnboardedServices({ isPro: true });
  await insertStubSpot(services, { photoCount: 120 });
  renderApp(services);
  await openSpot();
  await pressButton("Compare");

  await pressButton(/^Baseline, /);

  expect(screen.getAllByRole("radio").length).toBeLessThan(30);
});

it("moves the slider with a screen reader", async () => {
  await openCompare({}, {});
  await selectView("Slider");

  fireEvent(screen.getByRole("slider"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(screen.getByRole("slider")).toHaveAccessibilityValue({ now: 75 });
});

it("draws both outlines on the later photo", async () => {
  await openCompare({}, { areaGrowthPct: 30 });

  await selectView("Outlines");

  expect(screen.getByLabelText("Both outlines, drawn on the later photo")).toBeOnTheScreen();
});

it("shares the pair as one picture", async () => {
  const { shareSheet } = await openCompare({}, {});

  await pressButton("Share before and after");

  await waitFor(() => expect(shareSheet.sharedFiles).toMatchObject([{ kind: "jpeg" }]));
});
