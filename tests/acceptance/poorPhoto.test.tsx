import { screen } from "@testing-library/react-native";
import { launchCapture } from "@tests/setup/captureSteps";
import { saveReviewedPhoto, takePhoto } from "@tests/setup/reviewSteps";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

it("acceptance 4: a very dark follow-up gets a hint, low comparability and no level", async () => {
  const { services, spotId } = await launchCapture({
    spot: { photos: [{}] },
    scene: { exposure: 0.08 },
  });
  expect(await screen.findByText("Too dark")).toBeOnTheScreen();

  await takePhoto();
  await saveReviewedPhoto();

  await screen.findByRole("button", { name: /^Latest photo/ });
  expect(screen.getAllByText("Unavailable")).not.toHaveLength(0);
  const { latestPhoto, assessment } = await loadSpotDetail(services, spotId);
  expect(latestPhoto?.measurement.luminance).toBeLessThan(60);
  expect(latestPhoto?.comparison?.comparability).toBeLessThan(0.5);
  expect(assessment?.attention.level).toBe("unavailable");
});
