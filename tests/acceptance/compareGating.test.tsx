import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import { createOnboardedServices, seedSpot } from "@tests/setup/seedData";
import { openSpot, pressButton } from "@tests/setup/spotSteps";

/** Dated Nov 10 and Dec 10, 2026, and Jan 10 and Feb 10, 2027. */
const PHOTOS = [0, 20, 32, 50].map((areaGrowthPct) => ({ scene: { areaGrowthPct } }));

async function openCompare({ isPro }) {
  const services = await createOnboardedServices({ isPro });
  await seedSpot(services, { photos: PHOTOS });
  renderApp(services);
  await openSpot();
  await pressButton("Compare");
}

async function choosePhoto(pickerName, date) {
  await pressButton(pickerName);
  fireEvent.press(await screen.findByRole("radio", { name: date }));
}

it("acceptance 6: a free user is locked to the baseline and the latest photo", async () => {
  await openCompare({ isPro: false });

  await screen.findByRole("button", { name: "Baseline, Nov 10, 2026, locked in the free version" });
  await pressButton("Latest, Feb 10, 2027, locked in the free version");

  expect(await screen.findByRole("button", { name: "Purchase" })).toBeOnTheScreen();
});

it("acceptance 6: a Pro user compares any two photos", async () => {
  await openCompare({ isPro: true });

  await choosePhoto("Baseline, Nov 10, 2026", "Dec 10, 2026");
  await choosePhoto("Latest, Feb 10, 2027", "Jan 10, 2027");

  // 132% of the baseline's area is 10% more than 120% of it.
  expect(await screen.findByText(/^\+(9|10|11)%$/)).toBeOnTheScreen();
  expect(screen.getByText("31 days apart, shown at the same scale")).toBeOnTheScreen();
});
