import { DEFAULT_SCENE } from "@dev/syntheticSkin";
import { screen } from "@testing-library/react-native";
import { launchCapture } from "@tests/setup/captureSteps";
import { readMetric, saveReviewedPhoto, takePhoto } from "@tests/setup/reviewSteps";
import { pressButton } from "@tests/setup/spotSteps";
import { addMinutes } from "date-fns";

import { loadSpotDetail } from "@/lib/operations/spotDetail/loadSpotDetail";

const { frameWidthMm } = DEFAULT_SCENE;
/** From this distance, a spot with 25% more area fills as much of the frame as before. */
const HIDDEN_GROWTH = { areaGrowthPct: 25, frameWidthMm: frameWidthMm * Math.sqrt(1.25) };

function getFollowUpRow() {
  return screen.getByRole("button", { name: /^Photo of Mar 10, 2027, / });
}

describe.each(["light", "deep"])("on %s skin", (tone) => {
  async function reviewFollowUp(changes, skin = {}) {
    await launchCapture({
      spot: { photos: [{ scene: { tone, ...skin } }] },
      scene: { tone, ...skin, noiseSeed: 2, ...changes },
    });
    await takePhoto();
  }

  it("reads the same spot 12% closer under warmer light as low", async () => {
    await reviewFollowUp({ frameWidthMm: frameWidthMm * 0.88, warmth: 0.6 });

    await saveReviewedPhoto();

    expect(getFollowUpRow()).toHaveAccessibleName(/, Low, Area /);
    expect(screen.getByText("No change measured in these photos.")).toBeOnTheScreen();
  });

  it("reads 25% growth that distance hides as elevated", async () => {
    await reviewFollowUp(HIDDEN_GROWTH);
    expect(readMetric("Area")).toBeGreaterThanOrEqual(20);

    await saveReviewedPhoto();

    expect(getFollowUpRow()).toHaveAccessibleName(/, Elevated, /);
  });

  it("reads that growth on featureless skin as low with size unchecked", async () => {
    await reviewFollowUp(HIDDEN_GROWTH, { hasSkinFeatures: false });
    expect(screen.getByText(/Check that this is the same spot/)).toBeOnTheScreen();

    await saveReviewedPhoto();

    expect(getFollowUpRow()).toHaveAccessibleName(/, Low, size unchecked, /);
  });

  it("reads a doubled spot as elevated", async () => {
    await reviewFollowUp({ areaGrowthPct: 100 });

    await saveReviewedPhoto();

    expect(getFollowUpRow()).toHaveAccessibleName(/, Elevated, /);
  });

  it("reads three same-day retakes as a stable border", async () => {
    const { services, spotId } = await launchCapture({ scene: { tone } });
    await takePhoto();
    await saveReviewedPhoto();

    for (const noiseSeed of [2, 3, 4]) {
      services.clock.setNow(addMinutes(services.clock.getNow(), 1));
      services.camera.scene = {
        tone,
        noiseSeed,
        rotationRadians: noiseSeed * 0.2,
        frameWidthMm: frameWidthMm - noiseSeed / 2,
      };
      await pressButton("Add follow-up");
      await takePhoto();
      await saveReviewedPhoto();
    }

    const { assessment } = await loadSpotDetail(services, spotId);
    expect(assessment).toMatchObject({ borderTrend: "stable", attention: { level: "low" } });
  });
});
