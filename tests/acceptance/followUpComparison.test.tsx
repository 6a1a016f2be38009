import { screen } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import { createSpotInForm, saveReviewedPhoto, takePhoto } from "@tests/setup/reviewSteps";
import { createOnboardedServices } from "@tests/setup/seedData";
import { pressButton } from "@tests/setup/spotSteps";
import { addMonths } from "date-fns";

import { listSpots } from "@/lib/operations/spots/listSpots";

it("acceptance 3: a follow-up with a 25% larger area is elevated for its area change", async () => {
  const services = await createOnboardedServices();
  renderApp(services);
  await createSpotInForm("Every 3 months");
  await takePhoto();
  await saveReviewedPhoto();
  services.clock.setNow(addMonths(services.clock.getNow(), 3));
  services.camera.scene = { areaGrowthPct: 25, noiseSeed: 2 };

  await pressButton("Add follow-up");
  await takePhoto();
  await saveReviewedPhoto();

  expect(
    screen.getByRole("button", { name: /^Photo of Jun 10, 2027, Elevated, / }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^The area is 2\d% larger than in the baseline/)).toBeOnTheScreen();
  const [{ latestPhoto }] = await listSpots(services);
  expect(latestPhoto?.comparison?.relativeAreaPct).toBeGreaterThan(22);
  expect(latestPhoto?.comparison?.relativeAreaPct).toBeLessThan(28);
});
