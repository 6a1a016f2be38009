import { useState } from "react";

import type { CameraStatus } from "@/types/capture";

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
  return [status, setStatus];
}
