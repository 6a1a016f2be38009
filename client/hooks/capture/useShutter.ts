import { useEffect, useEffectEvent } from "react";

import { useSettings } from "@/hooks/settings/queries";
import { useHaptics } from "@/hooks/ui/useHaptics";

import { useCountdown } from "./useCountdown";

/** How long the hints must stay clear before the automatic shutter fires. */
const AUTO_SHUTTER_SECONDS = 3;

interface ShutterOptions {
  /** The camera can take a photo now. */
  isLive: boolean;
  areHintsClear: boolean;
  timerSeconds: number;
  takePhoto: () => void;
}

export interface Shutter {
  /** Null while no countdown runs. */
  remainingSeconds: number | null;
  pressShutter: () => void;
  /** A cancelled automatic countdown restarts only after a hint has shown again. */
  cancelCountdown: () => void;
}

export function useShutter({
  isLive,
  areHintsClear,
  timerSeconds,
  takePhoto,
}: ShutterOptions): Shutter {
  const { isAutoShutterEnabled } = useSettings();
  const { playSelection } = useHaptics();
  const timer = useCountdown(isLive, takePhoto);
  const isAutoShutterArmed = isAutoShutterEnabled && isLive && areHintsClear;
  const autoShutter = useCountdown(
    isAutoShutterArmed && timer.remainingSeconds === null,
    takePhoto,
  );

  const startAutoShutter = useEffectEvent(() => autoShutter.startCountdown(AUTO_SHUTTER_SECONDS));
  useEffect(() => {
    if (isAutoShutterArmed) startAutoShutter();
  }, [isAutoShutterArmed]);

  function pressShutter(): void {
    if (timerSeconds === 0) return takePhoto();
    playSelection();
    timer.startCountdown(timerSeconds);
  }

  function cancelCountdown(): void {
    timer.cancelCountdown();
    autoShutter.cancelCountdown();
  }

  return {
    remainingSeconds: timer.remainingSeconds ?? autoShutter.remainingSeconds,
    pressShutter,
    cancelCountdown,
  };
}
