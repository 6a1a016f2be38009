import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCameraSession } from "@/hooks/capture/useCameraSession";
import type { PhotoSource } from "@/hooks/capture/useImageSource";
import { useSettings, useUpdateSettings } from "@/hooks/settings/queries";
import { useToast } from "@/hooks/ui/useToast";
import { DEFAULT_CAPTURE_SETTINGS, ZOOM_BY_STEP } from "@/lib/rules/capture/cameraControls";
import type { CameraHandle } from "@/types/services";

import { CameraChip } from "./CameraChip";
import { CaptureLayout } from "./CaptureLayout";
import { ShutterBar } from "./ShutterBar";
import { TIMER_OPTIONS } from "./TimerSheet";
import { Viewfinder } from "./Viewfinder";
import { ViewfinderButton } from "./ViewfinderButton";

const WIDE_CAPTURE_SETTINGS = { ...DEFAULT_CAPTURE_SETTINGS, cameraZoom: ZOOM_BY_STEP.wide };

interface WideCameraProps {
  title: string;
  /** One or two lines under the preview. */
  tip: string;
  /** The previous photo's file, or null when there is none. */
  ghostPath: string | null;
  photoSource: PhotoSource;
  /** Shown above the running preview. */
  children?: ReactNode;
}

/** Photographs an area of skin with the camera's whole frame. */
export function WideCamera({
  title,
  tip,
  ghostPath,
  photoSource,
  children,
}: WideCameraProps): ReactElement {
  const { captureTimerSeconds, isVoiceEnabled } = useSettings();
  const { mutate: saveSettings } = useUpdateSettings();
  const { showError } = useToast();
  // Not stored, because stepping back for a wide photo takes longer than framing a close-up.
  const [timerSeconds, setTimerSeconds] = useState(captureTimerSeconds);
  const [isGhostOn, setIsGhostOn] = useState(true);
  const cameraRef = useRef<CameraHandle>(null);
  const session = useCameraSession({
    cameraRef,
    frameShape: "whole",
    initialSettings: WIDE_CAPTURE_SETTINGS,
    framing: null,
    timerSeconds,
    photoSource,
    isCovered: false,
  });

  const voiceButton = (
    <IconButton
      icon="volume-2"
      label={CAPTURE_TEXT.voice}
      color={isVoiceEnabled ? "onCameraAccent" : "cameraText"}
      fill={isVoiceEnabled ? "cameraAccent" : "transparent"}
      isChecked={isVoiceEnabled}
      onPress={() => saveSettings({ isVoiceEnabled: !isVoiceEnabled }, { onError: showError })}
    />
  );
  const ghostButton = ghostPath !== null && (
    <ViewfinderButton
      icon="layers"
      label={CAPTURE_TEXT.ghost}
      isChecked={isGhostOn}
      onPress={() => setIsGhostOn(!isGhostOn)}
    />
  );

  return (
    <CaptureLayout title={title} headerButton={voiceButton} isScrollable={false}>
      <Viewfinder
        cameraRef={cameraRef}
        session={session}
        ghostPath={isGhostOn ? ghostPath : null}
        buttons={ghostButton}
      >
        {children}
      </Viewfinder>
      <AppText
        variant="small"
        color="cameraTextMuted"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {tip}
      </AppText>
      <View role="radiogroup" aria-label={CAPTURE_TEXT.timer} style={styles.timers}>
        {TIMER_OPTIONS.map(({ value, label }) => (
          <CameraChip
            key={value}
            role="radio"
            icon={value === 0 ? "clock" : undefined}
            label={label}
            aria-label={`${CAPTURE_TEXT.timer}, ${label}`}
            isSelected={value === timerSeconds}
            onPress={() => setTimerSeconds(value)}
          />
        ))}
      </View>
      <ShutterBar session={session} photoSource={photoSource} />
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  timers: { flexDirection: "row", justifyContent: "center", gap: SPACING.sm },
});
