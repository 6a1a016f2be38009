import { useEffect, useState } from "react";

import type { CameraStatus } from "@/types/capture";

/** A camera that another app holds may report neither readiness nor an error. */
export const STARTUP_TIMEOUT_MS = 10_000;

/** `previewKey` identifies the mounted preview. A new preview has to report its readiness again. */
export function useCameraStatus(
  previewKey: string | null,
): [CameraStatus, (status: CameraStatus) => void] {
  const [status, setStatus] = useState<CameraStatus>("starting");
  const [previousKey, setPreviousKey] = useState(previewKey);
  if (previewKey !== previousKey) {
    setPreviousKey(previewKey);
    setStatus("starting");
  }

  useEffect(() => {
    if (previewKey === null || status !== "starting") return;
    const timer = setTimeout(() => setStatus("failed"), STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [previewKey, status]);

  return [status, setStatus];
}
