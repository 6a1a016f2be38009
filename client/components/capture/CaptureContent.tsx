import type { ReactElement } from "react";

import { usePhotoSource } from "@/hooks/capture/usePhotoSource";
import type { SpotDetail } from "@/types/spotViews";

import { CameraPermissionGate } from "./CameraPermissionGate";
import { LiveCamera } from "./LiveCamera";

export function CaptureContent({ detail }: { detail: SpotDetail }): ReactElement {
  const photoSource = usePhotoSource(detail.baseline?.cropFraction ?? 1);

  return (
    <CameraPermissionGate title={detail.spot.label} photoSource={photoSource}>
      <LiveCamera detail={detail} photoSource={photoSource} />
    </CameraPermissionGate>
  );
}
