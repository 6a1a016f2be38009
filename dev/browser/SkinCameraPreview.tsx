import { useDeferredValue, type ReactElement } from "react";
import { View } from "react-native";

import type { CameraPreviewProps, ImageProcessor, LoadedImage } from "@/types/services";

import { applyCameraControls, type FakeCamera } from "../fakes/fakeCamera";
import { useFakeCapture } from "../fakes/useFakeCapture";
import { renderSkin, type SkinScene } from "../syntheticSkin";
import type { Switches } from "./switches";
import { useSwitches } from "./switchStore";

const FRAME_SIZE_PX = 768;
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
function renderFrameUri(scene: SkinScene): string {
  const sceneJson = JSON.stringify(scene);
  if (sceneJson !== lastFrame.sceneJson) {
    const { width, height, data } = renderSkin(scene, FRAME_SIZE_PX);
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    canvas.getContext("2d")?.putImageData(new ImageData(new Uint8ClampedArray(data), width), 0, 0);
    lastFrame = { sceneJson, dataUri: canvas.toDataURL("image/jpeg", 0.95) };
  }
  return lastFrame.dataUri;
}

interface SkinCameraPreviewProps extends CameraPreviewProps {
  camera: FakeCamera;
  imageProcessor: ImageProcessor;
}

export function SkinCameraPreview(props: SkinCameraPreviewProps): ReactElement {
  const { camera, imageProcessor, style } = props;
  const switches = useDeferredValue(useSwitches());

  function loadFrame(scene: SkinScene): Promise<LoadedImage> {
    return imageProcessor.loadImage(renderFrameUri(scene));
  }

  useFakeCapture(camera, loadFrame, props);
  const uri = renderFrameUri(applyCameraControls(getSwitchScene(switches), props));
  // As on a phone, the front camera's preview is mirrored and its captures are not.
  const transform = props.facing === "front" ? "scaleX(-1)" : undefined;
  return (
    <View style={style} testID="camera-preview">
      <img className="viewfinder" src={uri} alt="" draggable={false} style={{ transform }} />
    </View>
  );
}
