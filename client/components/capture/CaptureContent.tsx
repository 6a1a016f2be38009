import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { useCameraPermission } from "@/hooks/capture/useCameraPermission";
import { usePhotoSource } from "@/hooks/capture/usePhotoSource";
import type { SpotDetail } from "@/types/spotViews";

import { CameraStarting } from "./CameraPlaceholder";
import { CaptureLayout } from "./CaptureLayout";
import { LiveCamera } from "./LiveCamera";

/** Shows the camera once it is allowed, and until then explains why it is needed. */
export function CaptureContent({ detail }: { detail: SpotDetail }): ReactElement {
  const { status, requestPermission, openSettings } = useCameraPermission();
  const photoSource = usePhotoSource(detail.baseline?.cropFraction ?? 1);
  if (status === "granted") return <LiveCamera detail={detail} photoSource={photoSource} />;
  const isDenied = status === "denied";

  return (
    <CaptureLayout title={detail.spot.label}>
      {status === null ? (
        <CameraStarting />
      ) : (
        <EmptyState
          illustration="camera"
          title={isDenied ? CAPTURE_TEXT.deniedTitle : CAPTURE_TEXT.permissionTitle}
          message={isDenied ? CAPTURE_TEXT.deniedMessage : CAPTURE_TEXT.permissionMessage}
        >
          {isDenied ? (
            <Button icon="settings" label={CAPTURE_TEXT.openSettings} onPress={openSettings} />
          ) : (
            <Button label={CAPTURE_TEXT.continue} onPress={requestPermission} />
          )}
          <Button
            variant="outline"
            icon="image"
            label={CAPTURE_TEXT.chooseFromPhotos}
            isBusy={photoSource.pendingSource !== null}
            onPress={photoSource.choosePhoto}
          />
        </EmptyState>
      )}
    </CaptureLayout>
  );
}
