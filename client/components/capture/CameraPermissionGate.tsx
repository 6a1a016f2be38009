import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { useCameraPermission } from "@/hooks/capture/useCameraPermission";
import type { PhotoSource } from "@/hooks/capture/useImageSource";

import { CameraStarting } from "./CameraPlaceholder";
import { CaptureLayout } from "./CaptureLayout";

interface CameraPermissionGateProps {
  title: string;
  photoSource: PhotoSource;
  onImportSeveral?: () => void;
  children: ReactNode;
}

/** Shows `children` once the camera is allowed, and until then explains why it is needed. */
export function CameraPermissionGate({
  title,
  photoSource,
  onImportSeveral,
  children,
}: CameraPermissionGateProps): ReactNode {
  const { status, isPrompting, requestPermission, openSettings } = useCameraPermission();
  if (status === "granted") return children;
  const isDenied = status === "denied";

  return (
    <CaptureLayout title={title}>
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
            <Button
              label={CAPTURE_TEXT.continue}
              isDisabled={isPrompting}
              onPress={requestPermission}
            />
          )}
          <Button
            variant="outline"
            icon="image"
            label={CAPTURE_TEXT.chooseFromPhotos}
            isDisabled={isPrompting}
            isBusy={photoSource.pendingSource !== null}
            onPress={photoSource.choosePhoto}
          />
          {onImportSeveral && (
            <Button
              variant="outline"
              icon="copy"
              label={CAPTURE_TEXT.importSeveral}
              isDisabled={isPrompting}
              onPress={onImportSeveral}
            />
          )}
        </EmptyState>
      )}
    </CaptureLayout>
  );
}
