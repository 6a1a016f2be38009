import { orderBy, range } from "es-toolkit";

import { getPointDistance } from "@/lib/geometry/points";

import type { PreparedPhoto } from "../comparison/preparePhoto";
import { applyBoxBlur } from "../image/blur";
import type { Plane } from "../image/plane";
import { rasterizeCircle } from "../raster/rasterize";
import type { Steps } from "../steps";
import { applyAffine, convertToAffine, isPlausibleView, type Affine } from "./affine";
import { createRefiner, type Match } from "./refineAlignment";
import { getPigment } from "./skinTexture";
import { createAlignment } from "./transform";
import { createTemplate, type Template } from "./template";

/** The template covers the spot and some skin: this many radii, plus a margin in frame widths. */
const TEMPLATE_RADII = 1.6;
const TEMPLATE_MARGIN = 0.05;
/** The first pass keeps the spot's outline, and converges from far. The second keeps its pattern. */
const SMOOTH_BAND_PX = [1, 10];
const SHARP_BAND_PX = [0.3, 4];
const ROTATION_COUNT = 12;
const ITERATION_COUNT = 6;
const SURVIVOR_COUNT = 4;
/** In frame widths. Matches that put the spot's edge this close together are the same match. */
const MIN_SEPARATION = 0.02;

/**
 * Transforms under which the two spots look alike, best first. They only suggest where the skin
 * may match: their scale follows the spot, so it would erase growth.
 */
export function* matchSpot(baseline: PreparedPhoto, followUp: PreparedPhoto): Steps<Affine[]> {
  const baselinePigment = getPigment(baseline.overview);
  const followUpPigment = getPigment(followUp.overview);
  const scale = followUp.spotRadius / baseline.spotRadius;
  let affines = [false, true].flatMap((isMirrored) =>
    range(ROTATION_COUNT).map((index) => {
      const angle = (2 * Math.PI * index) / ROTATION_COUNT;
      return convertToAffine(
        createAlignment(scale, angle, baseline.spotCenter, followUp.spotCenter, isMirrored),
      );
    }),
  );

  for (const [band, sampleCount] of [
    [SMOOTH_BAND_PX, 200],
    [SHARP_BAND_PX, 700],
  ] as const) {
    const template = getSpotTemplate(baseline, filterBand(baselinePigment, band), sampleCount);
    const refineMatch = createRefiner(template, filterBand(followUpPigment, band));
    const matches: Match[] = [];
    for (const affine of affines) {
      yield;
      matches.push(refineMatch(affine, ITERATION_COUNT));
    }
    affines = selectDistinctMatches(baseline, matches);
  }
  return affines;
}

function filterBand(plane: Plane, [innerRadius, outerRadius]: number[]): Plane {
  const { data } = applyBoxBlur(plane, innerRadius);
  const outer = applyBoxBlur(plane, outerRadius).data;
  for (let index = 0, count = data.length; index < count; index++) data[index] -= outer[index];
  return { ...plane, data };
}

function getSpotTemplate(photo: PreparedPhoto, plane: Plane, sampleCount: number): Template {
  const size = plane.width;
  const radius = TEMPLATE_RADII * photo.spotRadius + TEMPLATE_MARGIN;
  const isInside = rasterizeCircle({ center: photo.spotCenter, radius }, size).data;
  const stride = Math.max(1, Math.round(radius * size * Math.sqrt(Math.PI / sampleCount)));
  const lines = range(1, size - 1, stride);
  const indices = lines.flatMap((row) => lines.map((column) => row * size + column));
  return createTemplate(
    plane,
    indices.filter((index) => isInside[index] === 1),
  );
}

function selectDistinctMatches({ contour }: PreparedPhoto, matches: Match[]): Affine[] {
  const probes = [contour[0], contour[contour.length >> 2]];
  const distinct: Affine[] = [];
  for (const { affine } of orderBy(matches, ["correlation"], ["desc"])) {
    const isDuplicate = distinct.some((other) =>
      probes.every(
        (point) =>
          getPointDistance(applyAffine(affine, point), applyAffine(other, point)) < MIN_SEPARATION,
      ),
    );
    if (isPlausibleView(affine) && !isDuplicate) distinct.push(affine);
  }
  return distinct.slice(0, SURVIVOR_COUNT);
}
