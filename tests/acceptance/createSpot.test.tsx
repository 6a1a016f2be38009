import { screen } from "@testing-library/react-native";
import { renderApp } from "@tests/setup/renderApp";
import { createSpotInForm, saveReviewedPhoto, takePhoto } from "@tests/setup/reviewSteps";
import { createOnboardedServices } from "@tests/setup/seedData";
import { getTimelinePhotos } from "@tests/setup/spotSteps";

import { listSpots } from "@/lib/operations/spots/listSpots";

it("acceptance 2: a new spot's first photo is its baseline, with a contour and no level yet", async () => {
  const services = await createOnboardedServices();
  renderApp(services);
  await createSpotInForm("Every 3 months");

  await takePhoto();
  expect(screen.getByRole("img", { name: "Outline of the spot" })).toBeOnTheScreen();
  await saveReviewedPhoto();

  expect(getTimelinePhotos()).toHaveLength(1);
  expect(getTimelinePhotos()[0]).toHaveAccessibleName(/, Baseline, /);
  expect(screen.getByText("Baseline only")).toBeOnTheScreen();
  const [{ spot, latestPhoto, assessment }] = await listSpots(services);
  expect(assessment?.attention.level).toBe("unavailable");
  expect(spot).toMatchObject({
    label: "Left shoulder mole",
    bodyArea: "upperBack",
    reminderMonths: 3,
    baselinePhotoId: latestPhoto?.id,
  });
});
