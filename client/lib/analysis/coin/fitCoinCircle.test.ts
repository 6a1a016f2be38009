import { createCoinScene, getGroundTruth, renderSkin, SKIN_TONES } from "@dev/syntheticSkin";
import { range } from "es-toolkit";
import fc from "fast-check";
import sharp from "sharp";

import { getPointDistance } from "@/lib/geometry/points";
import { getLongestDiameter } from "@/lib/geometry/polygon";
import type { RgbaImage } from "@/types/analysis";
import type { Circle, Point } from "@/types/geometry";

import { measurePhoto } from "../measurePhoto";
import { runSteps } from "../steps";
import { fitCoinCircleInSteps } from "./fitCoinCircle";

const QUARTER = { metal: "silver", diameterMm: 24.26, centerMm: [22, 0] };
const SCENE = { frameWidthMm: 80, offset: [-0.15, 0], coin: QUARTER };
const TOLERANCE_RADII = 0.03;

function fitCoinCircle(image: RgbaImage, tapPoint: Point): Circle | null {
  return runSteps(fitCoinCircleInSteps(image, tapPoint));
}

function expectSameCircle(actual, expected) {
  expect(actual).not.toBeNull();
  expect(Math.abs(actual.radius / expected.radius - 1)).toBeLessThan(TOLERANCE_RADII);
  expect(getPointDistance(actual.center, expected.center) / expected.radius).toBeLessThan(
    TOLERANCE_RADII,
  );
}

async function resizeImage({ width, height, data }, newWidth, newHeight) {
  const resized = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(newWidth, newHeight, { fit: "fill" })
    .raw()
    .toBuffer();
  return { width: newWidth, height: newHeight, data: resized };
}

/** The relative error of the spot's diameter, with the scale from one tap on the coin. */
function getDiameterError(seed) {
  const { scene, tapPoint } = createCoinScene(seed, 4 / 3);
  const coin = fitCoinCircle(renderSkin(scene, 384, 512), tapPoint);
  if (coin === null) return Infinity;

  const cropFraction = 0.3;
  const crop = renderSkin(
    {
      ...scene,
      frameWidthMm: scene.frameWidthMm * cropFraction,
      blur: scene.blur / cropFraction,
      offset: [0, 0],
    },
    256,
  );
  const truth = getGroundTruth(scene, 4 / 3);
  const coinInCrop = {
    center: coin.center.map((value, axis) => 0.5 + (value - truth.spotCenter[axis]) / cropFraction),
    radius: coin.radius / cropFraction,
  };
  const { contour } = measurePhoto(crop, { correction: null, coin: coinInCrop });
  const diameterMm =
    (getLongestDiameter(contour) / (2 * coinInCrop.radius)) * scene.coin.diameterMm;
  return diameterMm / truth.longestDiameterMm - 1;
}

describe("fitCoinCircle", () => {
  it("gives the spot's diameter within 5% in at least 45 of 50 scenes", () => {
    const errors = range(1000, 1050).map(getDiameterError);

    expect(errors.filter((error) => Math.abs(error) <= 0.05).length).toBeGreaterThanOrEqual(45);
  }, 120_000);

  it.each(["silver", "copper", "bimetal"])("fits the outer edge of a %s coin", (metal) => {
    const scene = { ...SCENE, coin: { ...QUARTER, metal } };
    const { coin } = getGroundTruth(scene);

    expectSameCircle(fitCoinCircle(renderSkin(scene, 512), coin.center), coin);
  });

  it("fits the same circle for any tap on the coin", () => {
    const image = renderSkin(SCENE, 512);
    const { coin } = getGroundTruth(SCENE);

    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 359 }),
        fc.integer({ min: 0, max: 100 }),
        (degrees, percent) => {
          const angle = (degrees * Math.PI) / 180;
          const distance = (coin.radius * percent) / 100;
          const tapPoint = [
            coin.center[0] + distance * Math.cos(angle),
            coin.center[1] + distance * Math.sin(angle),
          ];

          expectSameCircle(fitCoinCircle(image, tapPoint), coin);
        },
      ),
      { seed: 1, numRuns: 12 },
    );
  });

  it.each([
    [288, 512],
    [512, 288],
  ])("uses image widths on both axes of a %i×%i image", (width, height) => {
    const scene = { ...SCENE, frameWidthMm: width / 4, offset: [-0.15, 0.08] };
    const { coin } = getGroundTruth(scene, height / width);

    expectSameCircle(fitCoinCircle(renderSkin(scene, width, height), coin.center), coin);
  });

  it("fits a coin that spans most of the frame", () => {
    const scene = { frameWidthMm: 34, offset: [-0.6, 0], coin: QUARTER };
    const { coin } = getGroundTruth(scene);

    expectSameCircle(fitCoinCircle(renderSkin(scene, 512), coin.center), coin);
  });

  it("fits a coin that the frame's border cuts slightly", () => {
    const scene = { ...SCENE, offset: [0.09, 0] };
    const { coin } = getGroundTruth(scene);

    expectSameCircle(fitCoinCircle(renderSkin(scene, 512), coin.center), coin);
  });

  it("returns the unshortened radius of a coin that is tilted by 20°", async () => {
    const shortening = Math.cos((20 * Math.PI) / 180);
    const image = await resizeImage(renderSkin(SCENE, 512), 512, Math.round(512 * shortening));
    const { coin } = getGroundTruth(SCENE);

    const circle = fitCoinCircle(image, [coin.center[0], coin.center[1] * shortening]);

    expect(Math.abs(circle.radius / coin.radius - 1)).toBeLessThan(0.015);
  });

  it("returns null for a tap on the skin beside the coin", () => {
    expect(fitCoinCircle(renderSkin(SCENE, 512), [0.62, 0.8])).toBeNull();
  });

  it.each(SKIN_TONES)("returns null for a tap on a spot on %s skin", (tone) => {
    expect(fitCoinCircle(renderSkin({ tone }, 384, 512), [0.5, 2 / 3])).toBeNull();
  });

  it("returns null for a uniform image", () => {
    const image = { width: 512, height: 384, data: new Uint8Array(4 * 512 * 384).fill(128) };

    expect(fitCoinCircle(image, [0.5, 0.4])).toBeNull();
  });

  it("returns null for an image of one pixel", () => {
    expect(fitCoinCircle({ width: 1, height: 1, data: new Uint8Array(4) }, [0.5, 0.5])).toBeNull();
  });
});
