import { useEffect, useEffectEvent, useState } from "react";

import { SPOKEN_TEXT } from "@/constants/text/capture";
import { useSettings } from "@/hooks/settings/queries";
import { useHaptics } from "@/hooks/ui/useHaptics";

import type { CountdownControls } from "./useCountdown";

/** How long the hints must stay clear before the automatic shutter fires. */
const AUTO_SHUTTER_SECONDS = 3;
/** The automatic countdown starts this long after "Ready", which it would otherwise interrupt. */
const AUTO_SHUTTER_DELAY_MS = 1000;

interface ShutterOptions extends CountdownControls {
  /** The camera can take a photo now. */
  isLive: boolean;
  /** No hint shows, and no announcement is being spoken. */
  isReady: boolean;
  timerSeconds: number;
  takePhoto: () => void;
  announce: (text: string | null) => void;
}

export interface Shutter {
  pressShutter: () => void;
  /** Also pauses the automatic shutter, which would otherwise start again at once. */
  cancelCountdown: () => void;
  isAutoShutterPaused: boolean;
  resumeAutoShutter: () => void;
}

export function useShutter({
  countdown,
  startCountdown,
  stopCountdown,
  isLive,
  isReady,
  timerSeconds,
  takePhoto,
  announce,
}: ShutterOptions): Shutter {
  const { isAutoShutterEnabled, isLiveHintsEnabled } = useSettings();
  const { playSelection } = useHaptics();
  const [isAutoShutterPaused, setIsAutoShutterPaused] = useState(false);
  const isAutoShutterOn = isAutoShutterEnabled && isLiveHintsEnabled && !isAutoShutterPaused;
  const isAutoShutterArmed = isAutoShutterOn && isLive && isReady;

  const shouldStartAutoShutter = isAutoShutterArmed && countdown === null;
  const startAutoShutter = useEffectEvent(() =>
    startCountdown("autoShutter", AUTO_SHUTTER_SECONDS),
  );
  useEffect(() => {
    if (!shouldStartAutoShutter) return;
    const timer = setTimeout(() => startAutoShutter(), AUTO_SHUTTER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldStartAutoShutter]);

  const isInterrupted =
    countdown !== null && !(countdown.trigger === "timer" ? isLive : isAutoShutterArmed);
  const abandonCountdown = useEffectEvent(() => {
    stopCountdown();
    announce(SPOKEN_TEXT.cancelled);
  });
  useEffect(() => {
    if (isInterrupted) abandonCountdown();
  }, [isInterrupted]);

  function pressShutter(): void {
    announce(null);
    if (timerSeconds === 0) {
      stopCountdown();
      takePhoto();
    } else {
      playSelection();
      startCountdown("timer", timerSeconds);
    }
  }

  function cancelCountdown(): void {
    stopCountdown();
    if (isAutoShutterOn) setIsAutoShutterPaused(true);
    announce(isAutoShutterOn ? SPOKEN_TEXT.autoShutterPaused : SPOKEN_TEXT.cancelled);
  }

  return {
    pressShutter,
    cancelCountdown,
    isAutoShutterPaused,
    resumeAutoShutter: () => setIsAutoShutterPaused(false),
  };
}
