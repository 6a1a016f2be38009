import { CameraView } from "expo-camera";
import pLimit from "p-limit";
import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform } from "react-native";

import { AppError } from "@/types/errors";
import type { CameraPreviewProps, FrameShape, LoadedImage } from "@/types/services";

import { captureFrame, getSquareTransform, getWholeTransform } from "./captureFrame";
import { usePhoneRotation } from "./usePhoneRotation";

/**
 * Android decodes and rotates every picture as bitmaps, also for each live hint, and defaults to
 * the sensor's largest size. iOS accepts only video presets, which would change the field of view.
 */
const ANDROID_PICTURE_SIZES: Record<FrameShape, string> = {
  square: "2560x1920",
  whole: "4096x3072",
};

/** Destroying an Android view unbinds every camera, so its successor must not bind before that. */
export const ANDROID_MOUNT_DELAY_MS = 250;

export function CameraPreview({
  ref,
  frameShape,
  facing,
  zoom,
  isTorchOn,
  onReady,
  onError,
  style,
}: CameraPreviewProps): ReactElement | null {
  const isAndroid = Platform.OS === "android";
  const cameraViewRef = useRef<CameraView>(null);
  const [canMount, setCanMount] = useState(!isAndroid);
  const [isReady, setIsReady] = useState(false);
  const { setOrientation, getRotation } = usePhoneRotation();
  // Overlapping captures throw on iOS, so the live hints and the shutter share one queue.
  const [enqueueCapture] = useState(() => pLimit(1));

  useEffect(() => {
    const timer = setTimeout(() => setCanMount(true), ANDROID_MOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function captureWhenReady(isSilent: boolean): Promise<LoadedImage> {
    // On Android, a capture before `onCameraReady` never settles.
    if (!isReady || !cameraViewRef.current) {
      throw new AppError("cameraFailed", "captureImage called before onReady or after unmount");
    }
    return captureFrame(cameraViewRef.current, isSilent, (picture) =>
      frameShape === "whole"
        ? getWholeTransform(picture)
        : getSquareTransform(picture, getRotation(picture), facing),
    );
  }

  useImperativeHandle(ref, () => ({
    captureImage: ({ isSilent }) => enqueueCapture(captureWhenReady, isSilent),
  }));

  function handleCameraReady(): void {
    setIsReady(true);
    onReady();
  }

  if (!canMount) return null;

  // `autofocus` stays unset because "on" focuses once and locks. `ratio` would letterbox the view.
  return (
    <CameraView
      ref={cameraViewRef}
      style={style}
      facing={facing}
      zoom={zoom}
      // iOS applies the torch once when the prop changes, which fails before the session runs.
      enableTorch={isTorchOn && isReady}
      pictureSize={isAndroid ? ANDROID_PICTURE_SIZES[frameShape] : undefined}
      mirror={false}
      animateShutter={false}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={setOrientation}
      onCameraReady={handleCameraReady}
      onMountError={({ message }) =>
        onError(new AppError("cameraFailed", `camera did not start: ${message}`))
      }
    />
  );
}
