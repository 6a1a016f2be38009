import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { useCameraSession } from "@/hooks/capture/useCameraSession";
import type { PhotoSource } from "@/hooks/capture/useImageSource";
import { useSettings } from "@/hooks/settings/queries";
import { isPhotoUsable } from "@/lib/rules/attention/usability";
import { DEFAULT_CAPTURE_SETTINGS } from "@/lib/rules/capture/cameraControls";
import type { CameraHandle } from "@/types/services";
import type { SpotDetail } from "@/types/spotViews";

import { CameraOptions } from "./CameraOptions";
import { CaptureLayout } from "./CaptureLayout";
import { HintBanner } from "./HintBanner";
import { LocationSheet, LocationThumbnail } from "./LocationReminder";
import { ShutterBar } from "./ShutterBar";
import { ShutterBarButton } from "./ShutterBarButton";
import { TimerSheet } from "./TimerSheet";
import { Viewfinder } from "./Viewfinder";

interface LiveCameraProps {
  detail: SpotDetail;
  photoSource: PhotoSource;
  onImportSeveral: () => void;
}

export function LiveCamera({
  detail,
  photoSource,
  onImportSeveral,
}: LiveCameraProps): ReactElement {
  const { spot, baseline, location } = detail;
  const navigation = useNavigation();
  const { overlayGhost, captureTimerSeconds } = useSettings();
  const cameraRef = useRef<CameraHandle>(null);
  const [openSheet, setOpenSheet] = useState<"timer" | "location" | null>(null);
  const isBusy = photoSource.pendingSource !== null;
  const isCovered = openSheet !== null;
  const initialSettings = baseline ?? DEFAULT_CAPTURE_SETTINGS;
  const baselineAreaRatio =
    baseline !== null && isPhotoUsable(baseline) ? baseline.measurement.areaRatio : null;
  const session = useCameraSession({
    cameraRef,
    initialSettings,
    framing: { cropFraction: initialSettings.cropFraction, baselineAreaRatio },
    timerSeconds: captureTimerSeconds,
    photoSource,
    isCovered,
  });
  const { settings, changeSettings } = session;
  const baselinePath = baseline === null || baseline.isFileMissing ? null : baseline.filePath;

  const torchButton = settings.cameraFacing === "back" && (
    <IconButton
      icon="zap"
      label={CAPTURE_TEXT.torch}
      color={settings.isTorchOn ? "onCameraAccent" : "cameraText"}
      fill={settings.isTorchOn ? "cameraAccent" : "transparent"}
      isChecked={settings.isTorchOn}
      onPress={() => changeSettings({ isTorchOn: !settings.isTorchOn })}
    />
  );

  return (
    <CaptureLayout title={spot.label} headerButton={torchButton} isScrollable={false}>
      <Viewfinder
        cameraRef={cameraRef}
        session={session}
        ghostPath={overlayGhost ? baselinePath : null}
      >
        {location && (
          <LocationThumbnail locationPhoto={location} onPress={() => setOpenSheet("location")} />
        )}
      </Viewfinder>
      <HintBanner
        status={session.hintStatus}
        settings={settings}
        isHidden={session.cameraStatus !== "ready" || isBusy || isCovered}
      />
      <CameraOptions
        session={session}
        hasGhost={baselinePath !== null}
        onOpenTimer={() => setOpenSheet("timer")}
      />
      <ShutterBar
        session={session}
        photoSource={photoSource}
        leadingButton={
          <ShutterBarButton
            icon="copy"
            caption={CAPTURE_TEXT.captions.importSeveral}
            label={CAPTURE_TEXT.importSeveral}
            isDisabled={isBusy}
            onPress={onImportSeveral}
          />
        }
        trailingButton={
          <ShutterBarButton
            icon="help-circle"
            caption={CAPTURE_TEXT.captions.photoTips}
            label={CAPTURE_TEXT.photoTips}
            isDisabled={isBusy}
            onPress={() => navigation.navigate("Guide", { topic: "photos" })}
          />
        }
      />
      <TimerSheet isVisible={openSheet === "timer"} onClose={() => setOpenSheet(null)} />
      {location && (
        <LocationSheet
          locationPhoto={location}
          isVisible={openSheet === "location"}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </CaptureLayout>
  );
}
