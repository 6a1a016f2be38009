import { useEffect, useEffectEvent, useState } from "react";

const TICK_INTERVAL_MS = 1000;

export interface Countdown {
  /** Null while no countdown runs. */
  remainingSeconds: number | null;
  /** Does nothing while a countdown runs. */
  startCountdown: (seconds: number) => void;
  cancelCountdown: () => void;
}

/** A countdown is cancelled, not paused, when `isEnabled` becomes false. */
export function useCountdown(isEnabled: boolean, onFinish: () => void): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  if (!isEnabled && remainingSeconds !== null) setRemainingSeconds(null);

  const handleTick = useEffectEvent((nextSeconds: number) => {
    setRemainingSeconds(nextSeconds > 0 ? nextSeconds : null);
    if (nextSeconds === 0) onFinish();
  });

  useEffect(() => {
    if (remainingSeconds === null) return;
    const timer = setTimeout(() => handleTick(remainingSeconds - 1), TICK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return {
    remainingSeconds,
    startCountdown: (seconds) => setRemainingSeconds((current) => current ?? seconds),
    cancelCountdown: () => setRemainingSeconds(null),
  };
}
