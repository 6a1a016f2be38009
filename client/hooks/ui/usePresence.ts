import { useEffect, useState } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";

import { MOTION } from "@/constants/theme";

export interface Presence {
  /** Stays true until the exit transition ends. */
  isMounted: boolean;
  /** 0 when hidden and 1 when fully shown. */
  progress: SharedValue<number>;
}

export function usePresence(isVisible: boolean): Presence {
  const [isMounted, setIsMounted] = useState(isVisible);
  const progress = useSharedValue(0);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return;
    const easing = Easing.out(Easing.cubic);
    progress.set(withTiming(isVisible ? 1 : 0, { duration: MOTION.durationMs, easing }));
    if (isVisible) return;
    const timeoutId = setTimeout(() => setIsMounted(false), MOTION.durationMs);
    return () => clearTimeout(timeoutId);
  }, [isMounted, isVisible, progress]);

  return { isMounted, progress };
}
