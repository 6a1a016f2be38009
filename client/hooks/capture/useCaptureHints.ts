import { type RefObject, useEffect, useEffectEvent, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useSettings } from "@/hooks/settings/queries";
import {
  analyzeCameraFrame,
  type ExpectedFraming,
} from "@/lib/operations/capture/analyzeCameraFrame";
import type { HintStatus } from "@/types/capture";
import { hasErrorCode } from "@/types/errors";
import type { CameraHandle } from "@/types/services";

/** From the end of one frame to the start of the next, so that frames never overlap. */
export const HINT_DELAY_MS = 700;

interface HintLoopState {
  isLive: boolean;
  /** Takes no frames, and keeps the last status. */
  isPaused: boolean;
}

/** Analyzes about one frame a second while `isLive`. A failed frame does not end the loop. */
export function useCaptureHints(
  cameraRef: RefObject<CameraHandle | null>,
  framing: ExpectedFraming | null,
  { isLive, isPaused }: HintLoopState,
): HintStatus {
  const { imageProcessor } = useServices();
  const areHintsEnabled = useSettings().isLiveHintsEnabled && framing !== null;
  const [status, setStatus] = useState<HintStatus>("checking");
  const isRunning = isLive && areHintsEnabled;

  const readStatus = useEffectEvent(async (): Promise<HintStatus> => {
    if (isPaused) return status;
    if (cameraRef.current === null || framing === null) return "checking";
    return analyzeCameraFrame(imageProcessor, cameraRef.current, framing).then(
      (hint) => hint ?? "ready",
      (error) => (hasErrorCode(error, "storageFull") ? "storageFull" : "failed"),
    );
  });

  useEffect(() => {
    if (!isRunning) return;
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function updateStatus(): Promise<void> {
      const nextStatus = await readStatus();
      if (isStopped) return;
      setStatus(nextStatus);
      timer = setTimeout(updateStatus, HINT_DELAY_MS);
    }

    void updateStatus();
    return () => {
      isStopped = true;
      clearTimeout(timer);
      setStatus("checking");
    };
  }, [isRunning]);

  return areHintsEnabled ? status : "off";
}
