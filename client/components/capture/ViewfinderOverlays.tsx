import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import type { CameraSession } from "@/hooks/capture/useCameraSession";
import { getCropWindow } from "@/lib/rules/capture/cameraControls";

import { BaselineGhost } from "./BaselineGhost";
import { CountdownOverlay } from "./CountdownOverlay";
import { FramingGuide } from "./FramingGuide";

interface ViewfinderOverlaysProps {
  session: CameraSession;
  frameSide: number;
  ghostPath: string | null;
  children: ReactNode;
}

export function ViewfinderOverlays({
  session: { settings, remainingSeconds, cancelCountdown },
  frameSide,
  ghostPath,
  children,
}: ViewfinderOverlaysProps): ReactElement {
  const cropWindow = getCropWindow(frameSide, settings.cropFraction);
  const cropCaption = settings.cropFraction < 1 ? CAPTURE_TEXT.cropWindow : null;
  const caption = ghostPath === null ? cropCaption : CAPTURE_TEXT.ghostTip;

  return (
    <>
      {ghostPath !== null && (
        <BaselineGhost
          filePath={ghostPath}
          cropWindow={cropWindow}
          isMirrored={settings.cameraFacing === "front"}
        />
      )}
      <FramingGuide frameSide={frameSide} cropWindow={cropWindow} />
      {remainingSeconds === null ? (
        <>
          {caption !== null && <PhotoCaption text={caption} style={styles.caption} />}
          {children}
        </>
      ) : (
        <CountdownOverlay
          remainingSeconds={remainingSeconds}
          frameSide={frameSide}
          onCancel={cancelCountdown}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: "center" },
});
