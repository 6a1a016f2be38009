import { type ReactElement, useDeferredValue } from "react";
import { View } from "react-native";

import type { RgbaImage } from "@/types/analysis";
import type { CameraPreviewProps, ImageProcessor } from "@/types/services";

import { applyCameraControls, type FakeCamera } from "../fakes/fakeCamera";
import { useFakeCapture } from "../fakes/useFakeCapture";
import { renderSkin, type SkinScene } from "../syntheticSkin";
import { renderWideScene } from "../syntheticSkin/wide/renderWideScene";
import type { WideScene } from "../syntheticSkin/wide/wideScene";
import type { Switches } from "./switches";
import { useSwitches } from "./switchStore";

const FRAME_SIZE_PX = 768;
const WHOLE_FRAME_HEIGHT_PX = 1024;
/** A US quarter. */
const COIN_DIAMETER_MM = 24.26;

let lastFrame = { sceneJson: "", dataUri: "" };

export function getSwitchScene(switches: Switches): Partial<SkinScene> {
  const { coin: metal } = switches;
  return {
    tone: switches.tone,
    areaGrowthPct: switches.growthPct,
    exposure: switches.light,
    frameWidthMm: switches.distanceMm,
    offset: [switches.offset, 0],
    blur: switches.blur,
    coin: metal === "none" ? null : { metal, diameterMm: COIN_DIAMETER_MM, centerMm: [20, 0] },
  };
}

/** The viewfinder and the live hints request the same frame repeatedly, so the last is cached. */
function getFrameUri(scene: object, renderFrame: () => RgbaImage): string {
  const sceneJson = JSON.stringify(scene);
  if (sceneJson !== lastFrame.sceneJson) {
    const { width, height, data } = renderFrame();
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    canvas.getContext("2d")?.putImageData(new ImageData(new Uint8ClampedArray(data), width), 0, 0);
    lastFrame = { sceneJson, dataUri: canvas.toDataURL("image/jpeg", 0.95) };
  }
  return lastFrame.dataUri;
}

function getSquareUri(scene: SkinScene): string {
  return getFrameUri(scene, () => renderSkin(scene, FRAME_SIZE_PX));
}

function getWholeUri(scene: Partial<WideScene>): string {
  return getFrameUri(scene, () => renderWideScene(scene, FRAME_SIZE_PX, WHOLE_FRAME_HEIGHT_PX));
}

interface SkinCameraPreviewProps extends CameraPreviewProps {
  camera: FakeCamera;
  imageProcessor: ImageProcessor;
}

export function SkinCameraPreview(props: SkinCameraPreviewProps): ReactElement {
  const { camera, imageProcessor, style } = props;
  const switches = useDeferredValue(useSwitches());

  useFakeCapture(
    camera,
    {
      loadSquareFrame: (scene) => imageProcessor.loadImage(getSquareUri(scene)),
      loadWholeFrame: (scene) => imageProcessor.loadImage(getWholeUri(scene)),
    },
    props,
  );
  const uri =
    props.frameShape === "whole"
      ? getWholeUri(camera.wideScene)
      : getSquareUri(applyCameraControls(getSwitchScene(switches), props));
  // As on a phone, the front camera's preview is mirrored and its captures are not.
  const transform = props.facing === "front" ? "scaleX(-1)" : undefined;
  return (
    <View style={style} testID="camera-preview">
      <img className="viewfinder" src={uri} alt="" draggable={false} style={{ transform }} />
    </View>
  );
}
