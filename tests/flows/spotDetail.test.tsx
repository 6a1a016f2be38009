import { fireEvent, screen } from "@testing-library/react-native";
import { insertStubSpot } from "@tests/builders/stubSpots";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot, type SpotSeed } from "@tests/setup/seedData";
import { chooseMenuAction, getTimelinePhotos, openSpot, pressButton } from "@tests/setup/spotSteps";

const DARK_PHOTO = { scene: { exposure: 0.05 } };

async function openSeededSpot(seed: SpotSeed, { isPro = false } = {}) {
  const services = await createOnboardedServices({ isPro });
  await seedSpot(services, seed);
  renderApp(services);
  await openSpot();
  return services;
}

function getChartDates(): string[] {
  const label = screen.getByRole("img", { name: /^Area chart/ }).props["aria-label"];
  return label.match(/\w{3} \d+, \d{4}/g);
}

describe("attention panel", () => {
  it("says that a baseline has nothing to compare with", async () => {
    await openSeededSpot({ photos: [{}] });

    expect(
      screen.getByText("Dapple measures change, so the level is unavailable until a second photo."),
    ).toBeOnTheScreen();
    expect(screen.getByText("This measures photos. It is not a diagnosis.")).toBeOnTheScreen();
  });

  it("gives the reason and the advice for an elevated level", async () => {
    await openSeededSpot({ photos: [{}, { scene: { areaGrowthPct: 30 } }] });

    expect(screen.getByText(/^The area is \d+% larger/)).toBeOnTheScreen();
    expect(screen.getByText(/consider showing this spot to a clinician/)).toBeOnTheScreen();
  });

  it("leads with a carried-over warning, not with the latest photo", async () => {
    await openSeededSpot({ photos: [{}, { scene: { areaGrowthPct: 30 } }, DARK_PHOTO] });

    expect(screen.getByRole("heading", { name: /^\d\d% larger$/ })).toBeOnTheScreen();
  });

  it("shows the photo behind a carried-over warning beside the baseline", async () => {
    await openSeededSpot({ photos: [{}, { scene: { areaGrowthPct: 30 } }, DARK_PHOTO] });

    expect(screen.getByRole("button", { name: "Flagged photo, Jan 10, 2027" })).toBeOnTheScreen();
  });

  it("shows no bare Low when the scale is unverified", async () => {
    const photo = { scene: { hasSkinFeatures: false } };
    await openSeededSpot({ photos: [photo, { scene: { ...photo.scene, noiseSeed: 2 } }] });

    expect(screen.getAllByText("Low, size unchecked")).not.toEqual([]);
    expect(screen.queryByText("Low")).not.toBeOnTheScreen();
  });

  it("shows the last usable warning beside an unavailable level", async () => {
    await openSeededSpot({ photos: [{}, { scene: { areaGrowthPct: 30 } }, DARK_PHOTO] });

    expect(screen.getByText("Too dark: retake it near a window.")).toBeOnTheScreen();
    expect(screen.getByText("Measured in the photo of Jan 10, 2027")).toBeOnTheScreen();
  });

  it("explains a value on a tap", async () => {
    await openSeededSpot({ photos: [{}] });

    await pressButton(/^Confidence, /);

    expect(await screen.findByText(/^How clearly the spot's outline/)).toBeOnTheScreen();
  });
});

it("offers to log symptoms after a first photo", async () => {
  await openSeededSpot({ photos: [{}] });

  await pressButton(/^Is it new, changing or sore/);

  expect(await screen.findByRole("checkbox", { name: "Itchy" })).toBeOnTheScreen();
});

it("mounts few of 500 photos, and starts the strip at the newest", async () => {
  const services = await createOnboardedServices();
  await insertStubSpot(services, { photoCount: 500 });
  renderApp(services);

  await openSpot();

  expect(screen.getByLabelText(/^Photo 500 of 500, /)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Photo (of|\d+ of) /).length).toBeLessThan(60);
});

describe("trend", () => {
  const photos = [{}, {}, {}, {}];

  it("charts the last 3 photos for a free user and lists all in the timeline", async () => {
    await openSeededSpot({ photos });

    expect(getChartDates()).toEqual(["Dec 10, 2026", "Jan 10, 2027", "Feb 10, 2027"]);
    expect(getTimelinePhotos()).toHaveLength(4);
  });

  it("opens the Paywall from the truncated trend", async () => {
    await openSeededSpot({ photos });

    await pressButton(/^See the complete trend/);

    expect(await screen.findByRole("button", { name: "Purchase" })).toBeOnTheScreen();
  });

  it("charts every photo for a Pro user", async () => {
    await openSeededSpot({ photos }, { isPro: true });

    expect(getChartDates()).toHaveLength(4);
    expect(screen.queryByText("See the complete trend")).not.toBeOnTheScreen();
  });

  it("omits an unusable photo", async () => {
    await openSeededSpot({ photos: [{}, DARK_PHOTO, {}] });

    expect(getChartDates()).toEqual(["Dec 10, 2026", "Feb 10, 2027"]);
  });

  it("charts the size of both photos when one has a size reference", async () => {
    await openSeededSpot({ photos: [{}, { sizeReference: { frameWidthMm: 20, coin: null } }] });

    fireEvent.press(screen.getByRole("tab", { name: "Size" }));

    expect(screen.getByRole("img", { name: /^Size chart/ })).toHaveAccessibleName(
      /Jan 10, 2027: [56]\.\d mm; Feb 10, 2027: [56]\.\d mm$/,
    );
  });
});

describe("archive", () => {
  it("takes no new photo and has no reminder while archived", async () => {
    const services = await openSeededSpot({ photos: [{}] });

    await chooseMenuAction("Archive");
    await screen.findByText("This spot is archived");

    expect(screen.queryByRole("button", { name: "Add follow-up" })).not.toBeOnTheScreen();
    expect(await services.reminderScheduler.listReminders()).toEqual([]);
  });

  it.each([
    [2, "Take first photo"],
    [3, "Purchase"],
  ])("Unarchive with %i active spots leads to the %s button", async (activeCount, buttonName) => {
    const services = await createOnboardedServices();
    await seedSpot(services, { status: "archived" });
    for (let index = 0; index < activeCount; index++) await seedSpot(services, { label: "Other" });
    renderApp(services);
    fireEvent.press(await screen.findByRole("tab", { name: "Archived" }));
    await openSpot();

    await pressButton("Unarchive");

    expect(await screen.findByRole("button", { name: buttonName })).toBeOnTheScreen();
  });
});

it("explains why a spot over the free limit takes no photo", async () => {
  const services = await createOnboardedServices();
  for (const label of ["First", "Second", "Third", "Fourth"]) await seedSpot(services, { label });
  renderApp(services);

  await openSpot("Fourth");

  expect(screen.getByText("New photos are paused")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Take first photo" })).toBeDisabled();
});

it("marks only the row of a spot over the free limit as paused", async () => {
  const services = await createOnboardedServices();
  for (const label of ["First", "Second", "Third", "Fourth"]) await seedSpot(services, { label });

  renderApp(services);

  const row = await screen.findByRole("button", { name: /Paused in the free version/ });
  expect(row).toHaveAccessibleName(/^Fourth, /);
});

it("offers the earliest usable photo in place of an unusable baseline", async () => {
  await openSeededSpot({ photos: [DARK_PHOTO, DARK_PHOTO, {}] });

  await pressButton("Choose a new baseline");

  expect(
    await screen.findByRole("img", { name: "Left shoulder mole, Feb 10, 2027" }),
  ).toBeOnTheScreen();
});
