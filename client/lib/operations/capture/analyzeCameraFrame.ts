import { HINT_FRAME_SIZE_PX } from "@/constants/thresholds";
import { decodeJpeg } from "@/lib/analysis/decodeJpeg";
import { getCaptureHints } from "@/lib/analysis/getCaptureHints";
import { consumeImage, renderJpeg } from "@/lib/operations/storage/images";
import { getCropWindow } from "@/lib/rules/capture/cameraControls";
import type { CaptureHint } from "@/types/analysis";
import type { CameraHandle, ImageProcessor } from "@/types/services";

export interface ExpectedFraming {
  cropFraction: number;
  /** Null when there is no usable baseline. */
  baselineAreaRatio: number | null;
}

/** Takes a silent frame and returns the hints for its crop window, most important first. */
export async function analyzeCameraFrame(
  imageProcessor: ImageProcessor,
  camera: CameraHandle,
  { cropFraction, baselineAreaRatio }: ExpectedFraming,
): Promise<CaptureHint[]> {
  const jpeg = await consumeImage(camera.captureImage({ isSilent: true }), (frame) =>
    renderJpeg(imageProcessor, frame, {
      crop: getCropWindow(frame.width, cropFraction),
      outputWidth: HINT_FRAME_SIZE_PX,
    }),
  );
  return getCaptureHints(decodeJpeg(jpeg), baselineAreaRatio);
}
