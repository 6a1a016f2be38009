import { useEffect, useEffectEvent, useState } from "react";

import type { Countdown } from "@/types/capture";

const TICK_INTERVAL_MS = 1000;

export interface CountdownControls {
  /** Null while no countdown runs. */
  countdown: Countdown | null;
  /** Does nothing while a countdown with the same `trigger` runs. */
  startCountdown: (trigger: Countdown["trigger"], seconds: number) => void;
  stopCountdown: () => void;
}

export function useCountdown(onFinish: () => void): CountdownControls {
  const [countdown, setCountdown] = useState<Countdown | null>(null);

  const handleTick = useEffectEvent((current: Countdown) => {
    const remainingSeconds = current.remainingSeconds - 1;
    setCountdown(remainingSeconds > 0 ? { ...current, remainingSeconds } : null);
    if (remainingSeconds === 0) onFinish();
  });

  useEffect(() => {
    if (countdown === null) return;
    const timer = setTimeout(() => handleTick(countdown), TICK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [countdown]);

  function startCountdown(trigger: Countdown["trigger"], seconds: number): void {
    const started = { trigger, totalSeconds: seconds, remainingSeconds: seconds };
    setCountdown((current) => (current?.trigger === trigger ? current : started));
  }

  return { countdown, startCountdown, stopCountdown: () => setCountdown(null) };
}
