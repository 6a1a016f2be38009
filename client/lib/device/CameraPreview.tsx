import { CameraView } from "expo-camera";
import pLimit from "p-limit";
import { useImperativeHandle, useRef, useState, type ReactElement } from "react";

import { AppError } from "@/types/errors";
import type { CameraPreviewProps, LoadedImage } from "@/types/services";

import { captureSquareImage } from "./captureSquareImage";

export function CameraPreview({
  ref,
  facing,
  zoom,
  isTorchOn,
  onReady,
  onError,
  style,
}: CameraPreviewProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);
  const isReadyRef = useRef(false);
  // Overlapping captures throw on iOS, so the live hints and the shutter share one queue.
  const [enqueueCapture] = useState(() => pLimit(1));

  function captureWhenReady(isSilent: boolean): Promise<LoadedImage> {
    // On Android, a capture before `onCameraReady` never settles.
    if (!isReadyRef.current || !cameraViewRef.current) {
      throw new AppError("cameraFailed", "captureImage called before onReady or after unmount");
    }
    return captureSquareImage(cameraViewRef.current, isSilent);
  }

  useImperativeHandle(ref, () => ({
    captureImage: ({ isSilent }) => enqueueCapture(captureWhenReady, isSilent),
  }));

  function handleCameraReady(): void {
    isReadyRef.current = true;
    onReady();
  }

  // `autofocus` stays unset because "on" focuses once and locks. `ratio` would letterbox the view.
  return (
    <CameraView
      ref={cameraViewRef}
      style={style}
      facing={facing}
      zoom={zoom}
      enableTorch={isTorchOn}
      mirror={false}
      animateShutter={false}
      onCameraReady={handleCameraReady}
      onMountError={({ message }) =>
        onError(new AppError("cameraFailed", `camera did not start: ${message}`))
      }
    />
  );
}
