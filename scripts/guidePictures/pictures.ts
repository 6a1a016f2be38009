import { clamp } from "es-toolkit";
import type { Sharp } from "sharp";

import type { Point } from "@/types/geometry";
import type { GuidePictureName } from "@/types/guide";
import {
  getGroundTruth,
  projectSkinPoint,
  renderSkin,
  renderWideScene,
  type SkinScene,
  type WideScene,
} from "@dev/syntheticSkin";

import { drawFingertips } from "./drawFingertips";
import {
  createSvg,
  drawBlurred,
  drawPolyline,
  drawRing,
  openImage,
  PICTURE_HEIGHT_PX,
} from "./drawing";

type Scene = Partial<SkinScene>;

const WIDE_WIDTH_PX = 2 * PICTURE_HEIGHT_PX;
const CENTER: Point = [0.5, 0.5];
const MIDLINE = drawPolyline(
  [
    [0.5, 0.1],
    [0.5, 0.9],
  ],
  true,
);

const SHADOW = `<linearGradient id="shadow" x2="1" y2="0.35">
  <stop offset="0.44" stop-color="#240E06" stop-opacity="0"/><stop offset="0.58" stop-color="#240E06" stop-opacity="0.6"/>
</linearGradient><rect width="1" height="1" fill="url(#shadow)"/>`;

const HALVES: Scene = { seed: 4, tone: "medium", frameWidthMm: 14, borderIrregularity: 0 };
const BORDER: Scene = { seed: 9, tone: "veryLight", frameWidthMm: 13 };
const COLOR: Scene = { seed: 12, tone: "tan", frameWidthMm: 12, darkening: -0.3 };
const DIAMETER: Scene = { seed: 5, tone: "deep", frameWidthMm: 16, exposure: 1.3 };
const DIAMETER_RING = drawRing(CENTER, 3 / 16, true);
const CHANGE: Scene = {
  seed: 7,
  tone: "brown",
  frameWidthMm: 15,
  spotDiameterMm: 5,
  exposure: 1.15,
};
const LIGHT: Scene = { seed: 2, tone: "light" };
const FOCUS: Scene = { seed: 3, tone: "brown", exposure: 1.15 };
const FRAMING: Scene = { seed: 8, tone: "medium" };
const DISTANCE: Scene = { seed: 6, tone: "tan", frameWidthMm: 22, warmth: -0.2 };
const GROWTH: Scene = { seed: 1, tone: "light", frameWidthMm: 11 };
const GROWN: Scene = { ...GROWTH, areaGrowthPct: 25 };
const DARKENING: Scene = {
  seed: 10,
  tone: "brown",
  frameWidthMm: 15,
  exposure: 1.15,
  darkening: -0.35,
};

const NEW_MARK_MM: Point = [42, -70];
const EARLIER_BACK: Partial<WideScene> = { seed: 3, tone: "brown" };
const LATER_BACK: Partial<WideScene> = {
  ...EARLIER_BACK,
  poseSeed: 2,
  addedMarks: [{ centerMm: NEW_MARK_MM, diameterMm: 5 }],
};
const ODD_MARK_MM: Point = [0, -90];
const ALIKE_MARKS_MM: Point[] = [
  [-98, -150],
  [-62, -104],
  [-30, -158],
  [38, -142],
  [62, -72],
  [112, -160],
];

export const PICTURE_RENDERERS: Record<GuidePictureName, () => Sharp> = {
  halvesEven: () => renderCloseUp(HALVES, MIDLINE),
  halvesUneven: () =>
    renderCloseUp(
      {
        ...HALVES,
        spotDiameterMm: 5.4,
        borderIrregularity: 0.45,
        offset: [-0.07, 0.04],
        neighborSpot: { centerMm: [2.9, -1.7], diameterMm: 3.6 },
      },
      MIDLINE,
    ),
  borderSmooth: () => renderCloseUp({ ...BORDER, borderIrregularity: 0 }),
  borderNotched: () => renderCloseUp({ ...BORDER, borderIrregularity: 1 }),
  colorEven: () => renderCloseUp({ ...COLOR, darkening: -0.45 }),
  colorMixed: () =>
    renderCloseUp(
      { ...COLOR, darkPatch: 1.6 },
      drawBlurred(
        '<ellipse cx="0.42" cy="0.42" rx="0.07" ry="0.05" fill="#B5745C" opacity="0.6"/>',
        0.022,
      ),
    ),
  diameterSmall: () => renderCloseUp({ ...DIAMETER, spotDiameterMm: 4 }, DIAMETER_RING),
  diameterLarge: () => renderCloseUp({ ...DIAMETER, spotDiameterMm: 9 }, DIAMETER_RING),
  changeEarlier: () => renderCloseUp({ ...CHANGE, darkening: -0.2 }),
  changeLater: () =>
    renderCloseUp({ ...CHANGE, areaGrowthPct: 110, darkening: 0.15, borderIrregularity: 0.6 }),
  unlikeOthers: () =>
    renderSkinAround(
      {
        seed: 2,
        tone: "light",
        addedMarks: [
          { centerMm: ODD_MARK_MM, diameterMm: 11 },
          { centerMm: [4, -87], diameterMm: 8 },
          ...ALIKE_MARKS_MM.map((centerMm) => ({ centerMm, diameterMm: 4 })),
        ],
      },
      {
        centerMm: [0, -110],
        sceneSizePx: 1700,
        widthPx: WIDE_WIDTH_PX,
        overlay: drawRing([1.005, 0.643], 0.105),
      },
    ),
  nailStreak: () =>
    renderCloseUp(
      { seed: 11, tone: "brown", hasSpot: false, frameWidthMm: 70, exposure: 1.15 },
      drawFingertips(),
      WIDE_WIDTH_PX,
    ),

  lightEven: () => renderCloseUp(LIGHT),
  lightShadow: () => renderCloseUp(LIGHT, SHADOW),
  focusSharp: () => renderCloseUp(FOCUS),
  focusBlurred: () => renderCloseUp({ ...FOCUS, blur: 0.025 }),
  framingWide: () => renderCloseUp({ ...FRAMING, frameWidthMm: 22 }),
  framingTight: () => renderCloseUp({ ...FRAMING, frameWidthMm: 5.8 }),
  coin: () =>
    renderCloseUp(
      {
        seed: 5,
        tone: "deep",
        exposure: 1.3,
        frameWidthMm: 64,
        spotDiameterMm: 7,
        offset: [-0.2, -0.02],
        coin: { metal: "silver", diameterMm: 24, centerMm: [25, 1] },
      },
      "",
      WIDE_WIDTH_PX,
    ),

  areaEarlier: () => renderSkinAround(EARLIER_BACK, { centerMm: [0, -70], sceneSizePx: 480 }),
  areaLater: () => renderSkinAround(LATER_BACK, { centerMm: [0, -70], sceneSizePx: 480 }),
  markEarlier: () =>
    renderSkinAround(EARLIER_BACK, {
      centerMm: NEW_MARK_MM,
      sceneSizePx: 2000,
      overlay: drawRing(CENTER, 0.12, true),
    }),
  markLater: () =>
    renderSkinAround(LATER_BACK, {
      centerMm: NEW_MARK_MM,
      sceneSizePx: 2000,
      overlay: drawRing(CENTER, 0.12),
    }),

  distanceBaseline: () => renderCloseUp(DISTANCE),
  distanceCloser: () =>
    renderCloseUp({ ...DISTANCE, frameWidthMm: 14, warmth: 0.6, rotationRadians: 0.3 }),
  growthBaseline: () => renderCloseUp(GROWTH, drawContour(GROWTH)),
  growthLater: () => renderCloseUp(GROWN, drawContour(GROWTH, true) + drawContour(GROWN)),
  darkeningBaseline: () => renderCloseUp(DARKENING),
  darkeningLater: () => renderCloseUp({ ...DARKENING, darkening: 0.3 }),
};

function renderCloseUp(scene: Scene, overlay = "", widthPx = PICTURE_HEIGHT_PX): Sharp {
  const image = renderSkin(scene, widthPx, PICTURE_HEIGHT_PX);
  return openImage(image).composite([{ input: createSvg(overlay, widthPx) }]);
}

interface WideCrop {
  centerMm: Point;
  /** The side of the square scene from which the picture is cut. A larger one zooms in. */
  sceneSizePx: number;
  widthPx?: number;
  overlay?: string;
}

function renderSkinAround(
  scene: Partial<WideScene>,
  { centerMm, sceneSizePx, widthPx = PICTURE_HEIGHT_PX, overlay = "" }: WideCrop,
): Sharp {
  const [x, y] = projectSkinPoint(scene, 1, centerMm);
  const getStart = (center: number, lengthPx: number): number =>
    clamp(Math.round(center * sceneSizePx - lengthPx / 2), 0, sceneSizePx - lengthPx);
  return openImage(renderWideScene(scene, sceneSizePx, sceneSizePx))
    .extract({
      left: getStart(x, widthPx),
      top: getStart(y, PICTURE_HEIGHT_PX),
      width: widthPx,
      height: PICTURE_HEIGHT_PX,
    })
    .composite([{ input: createSvg(overlay, widthPx) }]);
}

function drawContour(scene: Scene, isDashed = false): string {
  const { contour } = getGroundTruth(scene);
  return drawPolyline([...contour, contour[0]], isDashed);
}
