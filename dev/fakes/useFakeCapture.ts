import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";

import { AppError } from "@/types/errors";
import type { CameraPreviewProps, LoadedImage } from "@/types/services";

import type { SkinScene, WideScene } from "../syntheticSkin";
import { applyCameraControls, type FakeCamera } from "./fakeCamera";

const STARTUP_DELAY_MS = 20;

interface FrameLoaders {
  loadSquareFrame: (scene: SkinScene) => Promise<LoadedImage>;
  loadWholeFrame: (scene: Partial<WideScene>) => Promise<LoadedImage>;
}

/** Implements the events and the handle of a `CameraPreview` over the scenes of `camera`. */
export function useFakeCapture(
  camera: FakeCamera,
  { loadSquareFrame, loadWholeFrame }: FrameLoaders,
  { ref, frameShape, facing, zoom, isTorchOn, onReady, onError }: CameraPreviewProps,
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
      return frameShape === "whole"
        ? loadWholeFrame(camera.wideScene)
        : loadSquareFrame(applyCameraControls(camera.scene, controls));
    },
  }));
}
