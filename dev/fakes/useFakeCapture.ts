import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";

import { AppError } from "@/types/errors";
import type { CameraPreviewProps, LoadedImage } from "@/types/services";

import type { SkinScene } from "../syntheticSkin";
import { applyCameraControls, type FakeCamera } from "./fakeCamera";

const STARTUP_DELAY_MS = 20;

/** Implements the events and the handle of a `CameraPreview` over `camera.scene`. */
export function useFakeCapture(
  camera: FakeCamera,
  loadFrame: (scene: SkinScene) => Promise<LoadedImage>,
  { ref, facing, zoom, isTorchOn, onReady, onError }: CameraPreviewProps,
): void {
  const isReadyRef = useRef(false);

  const finishStartup = useEffectEvent(() => {
    isReadyRef.current = !camera.isFailing && camera.permission.status === "granted";
    if (isReadyRef.current) onReady();
    else onError(new AppError("cameraFailed", "the camera is failing or has no permission"));
  });

  useEffect(() => {
    const timer = setTimeout(() => finishStartup(), STARTUP_DELAY_MS);
    return () => {
      clearTimeout(timer);
      isReadyRef.current = false;
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async captureImage({ isSilent }) {
      if (!isReadyRef.current || camera.isFailing) {
        throw new AppError("cameraFailed", `cannot capture, isReady=${isReadyRef.current}`);
      }
      const controls = { facing, zoom, isTorchOn };
      camera.captures.push({ ...controls, isSilent });
      return loadFrame(applyCameraControls(camera.scene, controls));
    },
  }));
}
