import { HINT_FRAME_SIZE_PX } from "@/constants/thresholds";
import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { getCaptureHints } from "@/lib/analysis/getCaptureHints";
import { consumeImage, renderJpeg } from "@/lib/operations/storage/images";
import { getCropWindow } from "@/lib/rules/capture/cameraControls";
import { isDirectionHint } from "@/lib/rules/capture/captureGuidance";
import type { LiveHint } from "@/types/capture";
import type { CameraHandle, ImageProcessor, LoadedImage } from "@/types/services";

export interface ExpectedFraming {
  cropFraction: number;
  /** Null when there is no usable baseline. */
  baselineAreaRatio: number | null;
}

async function getWindowHints(
  imageProcessor: ImageProcessor,
  frame: LoadedImage,
  { cropFraction, baselineAreaRatio }: ExpectedFraming,
): Promise<LiveHint[]> {
  const jpeg = await renderJpeg(imageProcessor, frame, {
    crop: getCropWindow(frame.width, cropFraction),
    outputWidth: HINT_FRAME_SIZE_PX,
  });
  return getCaptureHints(decodeJpeg(jpeg), baselineAreaRatio);
}

/**
 * Takes a silent frame and returns the most important hint for its crop window, or null when it is
 * ready. A direction refers to the unmirrored frame.
 */
export function analyzeCameraFrame(
  imageProcessor: ImageProcessor,
  camera: CameraHandle,
  framing: ExpectedFraming,
): Promise<LiveHint | null> {
  return consumeImage(camera.captureImage({ isSilent: true }), async (frame) => {
    const hint = (await getWindowHints(imageProcessor, frame, framing)).at(0) ?? null;
    if (hint !== "noSpot" || framing.cropFraction === 1) return hint;
    // The spot may be in the preview but outside the crop window.
    const frameHints = await getWindowHints(imageProcessor, frame, { ...framing, cropFraction: 1 });
    return frameHints.find(isDirectionHint) ?? hint;
  });
}
