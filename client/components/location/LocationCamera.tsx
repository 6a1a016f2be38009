import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CameraChip } from "@/components/capture/CameraChip";
import { CaptureLayout } from "@/components/capture/CaptureLayout";
import { ShutterBar } from "@/components/capture/ShutterBar";
import { TIMER_OPTIONS } from "@/components/capture/TimerSheet";
import { Viewfinder } from "@/components/capture/Viewfinder";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { CAPTURE_TEXT } from "@/constants/text/capture";
import { LOCATION_PHOTO_TEXT } from "@/constants/text/locationPhoto";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/theme";
import { useCameraSession } from "@/hooks/capture/useCameraSession";
import type { PhotoSource } from "@/hooks/capture/useImageSource";
import { useSettings, useUpdateSettings } from "@/hooks/settings/queries";
import { useToast } from "@/hooks/ui/useToast";
import { DEFAULT_CAPTURE_SETTINGS, ZOOM_BY_STEP } from "@/lib/rules/capture/cameraControls";
import type { CameraHandle } from "@/types/services";

export function LocationCamera({ photoSource }: { photoSource: PhotoSource }): ReactElement {
  const { captureTimerSeconds, isVoiceEnabled } = useSettings();
  const { mutate: saveSettings } = useUpdateSettings();
  const { showError } = useToast();
  // Not stored, because stepping back for a wide photo takes longer than framing a close-up.
  const [timerSeconds, setTimerSeconds] = useState(captureTimerSeconds);
  const cameraRef = useRef<CameraHandle>(null);
  const session = useCameraSession({
    cameraRef,
    initialSettings: { ...DEFAULT_CAPTURE_SETTINGS, cameraZoom: ZOOM_BY_STEP.wide },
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

  return (
    <CaptureLayout
      title={LOCATION_PHOTO_TEXT.title}
      headerButton={voiceButton}
      isScrollable={false}
    >
      <Viewfinder cameraRef={cameraRef} session={session} ghostPath={null}>
        {null}
      </Viewfinder>
      <AppText
        variant="small"
        color="cameraTextMuted"
        align="center"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {LOCATION_PHOTO_TEXT.cameraTip}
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
