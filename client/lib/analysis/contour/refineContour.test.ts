import { buildCircleContour, buildDiscImage, type Disc } from "@tests/builders/discImages";
import { range } from "es-toolkit";

import { getEquivalentRadius } from "@/lib/geometry/polygon";
import type { RgbaImage } from "@/types/analysis";

import { buildPyramid } from "./pyramid";
import { sampleColors } from "../image/sampleColors";
import { DEFAULT_BOUNDARY_RULE, getBoundaryScores } from "./boundaryScores";
import { createPolarGrid } from "./polarGrid";
import { refineContour } from "./refineContour";
import { getSkinDistance } from "./skinDistance";
import { divideBySkin } from "./skinModel";

const DISC: Disc = { center: [0.5, 0.5], radius: 0.15 };
const GRID = createPolarGrid(buildCircleContour(DISC.radius), 48, null);

function getRelativeColors(image: RgbaImage) {
  return divideBySkin(GRID, sampleColors(image, GRID.xs, GRID.ys));
}

function getSampleRadius(index: number) {
  return Math.hypot(GRID.xs[index] - 0.5, GRID.ys[index] - 0.5);
}

function getRefinedRadius(image: RgbaImage, startRadius: number) {
  const scene = { pyramid: buildPyramid(image), coin: null };
  return getEquivalentRadius(refineContour(scene, buildCircleContour(startRadius), 96)!.contour);
}

describe("createPolarGrid", () => {
  it("leaves a margin between the spot's samples and the skin's", () => {
    expect(Math.max(...GRID.spotIndices.map(getSampleRadius))).toBeLessThan(0.15);
    expect(Math.min(...GRID.skinIndices.map(getSampleRadius))).toBeGreaterThan(0.17);
  });

  it("takes no skin sample from the coin", () => {
    const { xs, ys, skinIndices } = createPolarGrid(buildCircleContour(0.15), 48, {
      center: [0.8, 0.5],
      radius: 0.1,
    });

    const distances = skinIndices.map((index) => Math.hypot(xs[index] - 0.8, ys[index] - 0.5));

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(0.1);
  });
});

describe("divideBySkin", () => {
  it("removes a shading gradient", () => {
    const [lightness] = getRelativeColors(buildDiscImage([], 256, (x) => 0.5 + x / 2)).channels;

    expect(Math.max(...lightness.map(Math.abs))).toBeLessThan(0.01);
  });

  it("ignores a neighbor in the skin ring", () => {
    const image = buildDiscImage([{ center: [0.76, 0.5], radius: 0.07 }]);

    const [lightness] = getRelativeColors(image).channels;

    expect(Math.max(...GRID.spotIndices.map((index) => Math.abs(lightness[index])))).toBeLessThan(
      0.01,
    );
  });
});

it("measures a darker spot as less distinct on skin whose lightness varies", () => {
  const [onSmooth, onTextured] = [0, 0.1].map((amplitude) => {
    const image = buildDiscImage([], 256, (x, y) =>
      Math.hypot(x - 0.5, y - 0.5) < 0.15 ? 0.6 : 1 + amplitude * Math.sin(150 * x),
    );
    return getSkinDistance(GRID, getRelativeColors(image)).spotLevel;
  });

  expect(onTextured).toBeLessThan(0.7 * onSmooth);
});

it("peaks the boundary score at the disc's edge", () => {
  const scores = getBoundaryScores(
    GRID,
    getSkinDistance(GRID, getRelativeColors(buildDiscImage([DISC]))),
    DEFAULT_BOUNDARY_RULE,
  );

  const [peak] = range(GRID.ringCount).sort((first, second) => scores[second] - scores[first]);

  expect(Math.abs(Math.log(getSampleRadius(peak) / DISC.radius))).toBeLessThan(GRID.ringStep);
});

describe("refineContour", () => {
  it.each([0.13, 0.2])("moves a circle of radius %d to the disc's edge", (startRadius) => {
    expect(getRefinedRadius(buildDiscImage([DISC]), startRadius)).toBeCloseTo(DISC.radius, 2);
  });

  it("does not follow a hair out of the disc", () => {
    const image = buildDiscImage([DISC], 256, (_, y) => (Math.abs(y - 0.5) < 0.005 ? 0.2 : 1));

    expect(getRefinedRadius(image, 0.16)).toBeCloseTo(DISC.radius, 2);
  });

  it("encloses glare on the disc", () => {
    const image = buildDiscImage([
      DISC,
      { center: [0.58, 0.5], radius: 0.04, color: [255, 255, 255] },
    ]);

    expect(getRefinedRadius(image, 0.16)).toBeCloseTo(DISC.radius, 2);
  });

  it("returns null on flat skin", () => {
    const scene = { pyramid: buildPyramid(buildDiscImage([])), coin: null };

    expect(refineContour(scene, buildCircleContour(0.15), 32)).toBeNull();
  });
});
