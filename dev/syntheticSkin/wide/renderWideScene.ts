import type { RgbaImage } from "@/types/analysis";
import type { Point } from "@/types/geometry";

import { exposeImage } from "../exposeImage";
import { createRandom } from "../random";
import { DEFAULT_SCENE, type SkinScene } from "../scene";
import { shadeSurface } from "../shadeSurface";
import { createSurface } from "../surface";
import { createViewport } from "../viewport";
import { paintBackground, paintHairAndClothing } from "./paintSurroundings";
import { paintWideMarks, paintWideSkin } from "./paintWideSkin";
import { createPose } from "./pose";
import { getSkinCoordinates } from "./skinCoordinates";
import { getMoles } from "./wideMarks";
import { DEFAULT_WIDE_SCENE, type WideScene } from "./wideScene";

/** Points are fractions of the frame's width and height. */
export interface WideGroundTruth {
  /** The person's own moles, largest first. */
  marks: Point[];
  addedMarks: Point[];
}

/** Renders a photo of a whole back or limb before a wall. Equal arguments give equal pixels. */
export function renderWideScene(
  overrides: Partial<WideScene>,
  widthPx: number,
  heightPx: number,
): RgbaImage {
  const scene = { ...DEFAULT_WIDE_SCENE, ...overrides };
  const pose = createPose(scene, widthPx / heightPx);
  const camera = createCamera(scene, pose.frameWidthMm);
  const surface = createSurface(createViewport(camera, widthPx, heightPx));
  const coordinates = getSkinCoordinates(pose, scene.bodyPart, widthPx, heightPx);

  paintWideSkin(surface, coordinates, scene);
  paintWideMarks(surface, coordinates, scene, pose);
  const planes = shadeSurface(surface, camera);
  if (scene.bodyPart === "back") paintHairAndClothing(planes, surface, coordinates);
  paintBackground(planes, surface, coordinates, scene);
  return exposeImage(planes, surface.viewport, camera);
}

/** Describes the image that `renderWideScene` gives. `aspectRatio` is its width / height. */
export function getWideGroundTruth(
  overrides: Partial<WideScene>,
  aspectRatio: number,
): WideGroundTruth {
  const scene = { ...DEFAULT_WIDE_SCENE, ...overrides };
  const { convertToFrame } = createPose(scene, aspectRatio);
  return {
    marks: getMoles(scene).map(({ centerMm }) => convertToFrame(centerMm)),
    addedMarks: scene.addedMarks.map(({ centerMm }) => convertToFrame(centerMm)),
  };
}

/** The position of the skin at `pointMm`, as fractions of a frame whose width / height is `aspectRatio`. */
export function projectSkinPoint(
  overrides: Partial<WideScene>,
  aspectRatio: number,
  pointMm: Point,
): Point {
  return createPose({ ...DEFAULT_WIDE_SCENE, ...overrides }, aspectRatio).convertToFrame(pointMm);
}

/** The close-up renderer's shading and sensor serve a wide scene too. */
function createCamera({ tone, poseSeed }: WideScene, frameWidthMm: number): SkinScene {
  const getRandom = createRandom("wideCamera", poseSeed);
  const light =
    poseSeed === 0 ? {} : { exposure: getRandom(0.85, 1.15), warmth: getRandom(-0.25, 0.25) };
  return { ...DEFAULT_SCENE, ...light, tone, frameWidthMm, seed: poseSeed, noiseSeed: poseSeed };
}
