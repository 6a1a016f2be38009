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
import { TimerSheet } from "./TimerSheet";
import { Viewfinder } from "./Viewfinder";
import { ViewfinderButton } from "./ViewfinderButton";

interface LiveCameraProps {
  detail: SpotDetail;
  photoSource: PhotoSource;
}

export function LiveCamera({ detail, photoSource }: LiveCameraProps): ReactElement {
  const { spot, baseline, location } = detail;
  const navigation = useNavigation();
  const { overlayGhost, captureTimerSeconds } = useSettings();
  const cameraRef = useRef<CameraHandle>(null);
  const [openSheet, setOpenSheet] = useState<"timer" | "location" | null>(null);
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

  const guideButton = (
    <IconButton
      icon="help-circle"
      label={CAPTURE_TEXT.photoTips}
      color="cameraText"
      onPress={() => navigation.navigate("Guide", { topic: "photos" })}
    />
  );
  const torchButton = settings.cameraFacing === "back" && (
    <ViewfinderButton
      icon="zap"
      label={CAPTURE_TEXT.torch}
      isChecked={settings.isTorchOn}
      onPress={() => changeSettings({ isTorchOn: !settings.isTorchOn })}
    />
  );

  return (
    <CaptureLayout title={spot.label} headerButton={guideButton} isScrollable={false}>
      <Viewfinder
        cameraRef={cameraRef}
        session={session}
        ghostPath={overlayGhost ? baselinePath : null}
        buttons={torchButton}
      >
        {location && (
          <LocationThumbnail locationPhoto={location} onPress={() => setOpenSheet("location")} />
        )}
      </Viewfinder>
      <HintBanner
        status={session.hintStatus}
        settings={settings}
        isHidden={
          session.cameraStatus !== "ready" || photoSource.pendingSource !== null || isCovered
        }
      />
      <CameraOptions
        session={session}
        hasGhost={baselinePath !== null}
        onOpenTimer={() => setOpenSheet("timer")}
      />
      <ShutterBar session={session} photoSource={photoSource} />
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
