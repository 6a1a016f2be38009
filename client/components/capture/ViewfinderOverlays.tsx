import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { SPACING } from "@/constants/theme";
import type { CameraSession } from "@/hooks/capture/useCameraSession";
import { getCropWindow } from "@/lib/rules/capture/cameraControls";
import { isDirectionHint } from "@/lib/rules/capture/captureGuidance";
import type { PixelRect } from "@/types/geometry";

import { CountdownOverlay } from "./CountdownOverlay";
import { DirectionArrow } from "./DirectionArrow";
import { FramingGuide } from "./FramingGuide";
import { GhostImage } from "./GhostImage";
import { ViewfinderButton } from "./ViewfinderButton";

interface ViewfinderOverlaysProps {
  session: CameraSession;
  frame: PixelRect;
  ghostPath: string | null;
  buttons: ReactNode;
  children: ReactNode;
}

export function ViewfinderOverlays({
  session,
  frame,
  ghostPath,
  buttons,
  children,
}: ViewfinderOverlaysProps): ReactElement {
  const { settings, frameShape, hintStatus, countdown } = session;
  const isSquare = frameShape === "square";
  const cropWindow = isSquare ? getCropWindow(frame.width, settings.cropFraction) : frame;
  const caption = getCaption(session, ghostPath !== null);

  return (
    <>
      {ghostPath !== null && (
        <GhostImage
          filePath={ghostPath}
          label={isSquare ? CAPTURE_TEXT.ghostImage : CAPTURE_TEXT.wideGhostImage}
          cropWindow={cropWindow}
          quarterTurnCount={session.ghostTurnCount}
          isMirrored={settings.cameraFacing === "front"}
        />
      )}
      {isSquare && <FramingGuide frameSide={frame.width} cropWindow={cropWindow} />}
      {countdown === null ? (
        <>
          {isDirectionHint(hintStatus) && (
            <DirectionArrow direction={hintStatus} frameSide={frame.width} />
          )}
          {caption !== null && <PhotoCaption text={caption} style={styles.caption} />}
          <View style={styles.buttons}>
            {buttons}
            {ghostPath !== null && (
              <ViewfinderButton
                icon="rotate-cw"
                label={CAPTURE_TEXT.rotateGhost}
                onPress={session.rotateGhost}
              />
            )}
          </View>
          {children}
        </>
      ) : (
        <CountdownOverlay
          remainingSeconds={countdown.remainingSeconds}
          frameSide={frame.width}
          onCancel={session.cancelCountdown}
        />
      )}
    </>
  );
}

function getCaption(
  { frameShape, settings, hintStatus }: CameraSession,
  hasGhost: boolean,
): string | null {
  // The downward arrow takes the caption's position.
  if (frameShape === "whole" || hintStatus === "moveDown") return null;
  if (hasGhost) return CAPTURE_TEXT.ghostTip;
  return settings.cropFraction < 1 ? CAPTURE_TEXT.cropWindow : null;
}

const styles = StyleSheet.create({
  caption: { alignItems: "center" },
  buttons: { position: "absolute", top: SPACING.md, right: SPACING.md, gap: SPACING.sm },
});
