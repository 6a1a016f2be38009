import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CAPTURE_TEXT } from "@/constants/text/capture";
import { SPACING } from "@/constants/theme";
import type { CameraSession } from "@/hooks/capture/useCameraSession";
import { useSettings, useUpdateSettings } from "@/hooks/settings/queries";
import { useToast } from "@/hooks/ui/useToast";
import { getNearestZoomStep, ZOOM_BY_STEP, ZOOM_STEPS } from "@/lib/rules/capture/cameraControls";
import type { Settings } from "@/types/settings";

import { CameraChip } from "./CameraChip";

const ZOOM_ROW_WIDTH = 288;

interface CameraOptionsProps {
  session: CameraSession;
  hasGhost: boolean;
  onOpenTimer: () => void;
}

export function CameraOptions({
  session,
  hasGhost,
  onOpenTimer,
}: CameraOptionsProps): ReactElement {
  const settings = useSettings();
  const { mutate: saveSettings } = useUpdateSettings();
  const { showError } = useToast();
  const timerValue = formatTimerValue(settings);

  function toggleSetting(name: "overlayGhost" | "isVoiceEnabled"): void {
    saveSettings({ [name]: !settings[name] }, { onError: showError });
  }

  return (
    <View style={styles.rows}>
      <View role="radiogroup" aria-label={CAPTURE_TEXT.zoom} style={[styles.row, styles.zoomRow]}>
        {ZOOM_STEPS.map((step) => (
          <CameraChip
            key={step}
            role="radio"
            label={CAPTURE_TEXT.zoomSteps[step]}
            aria-label={CAPTURE_TEXT.formatZoomLabel(CAPTURE_TEXT.zoomSteps[step])}
            isSelected={step === getNearestZoomStep(session.settings.cameraZoom)}
            onPress={() => session.changeSettings({ cameraZoom: ZOOM_BY_STEP[step] })}
          />
        ))}
      </View>
      <View style={styles.row}>
        {hasGhost && (
          <CameraChip
            role="switch"
            icon="layers"
            label={CAPTURE_TEXT.ghost}
            isSelected={settings.overlayGhost}
            onPress={() => toggleSetting("overlayGhost")}
          />
        )}
        {session.isAutoShutterPaused ? (
          <CameraChip
            role="button"
            icon="play"
            label={CAPTURE_TEXT.resume}
            aria-label={CAPTURE_TEXT.resumeAutoShutter}
            isSelected={false}
            onPress={session.resumeAutoShutter}
          />
        ) : (
          <CameraChip
            role="button"
            icon="clock"
            label={timerValue ?? CAPTURE_TEXT.timer}
            aria-label={`${CAPTURE_TEXT.timer}, ${timerValue ?? CAPTURE_TEXT.timerOff}`}
            isSelected={timerValue !== null}
            onPress={onOpenTimer}
          />
        )}
        <CameraChip
          role="switch"
          icon="volume-2"
          label={CAPTURE_TEXT.voice}
          isSelected={settings.isVoiceEnabled}
          onPress={() => toggleSetting("isVoiceEnabled")}
        />
      </View>
    </View>
  );
}

/** Returns null when neither the automatic shutter nor the timer is on. */
function formatTimerValue(settings: Settings): string | null {
  if (settings.isAutoShutterEnabled && settings.isLiveHintsEnabled) return CAPTURE_TEXT.auto;
  if (settings.captureTimerSeconds === 0) return null;
  return CAPTURE_TEXT.formatSeconds(settings.captureTimerSeconds);
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: "row", justifyContent: "center", gap: SPACING.sm },
  zoomRow: { width: "100%", maxWidth: ZOOM_ROW_WIDTH, alignSelf: "center" },
});
