import type { Clock } from "@/types/services";

/** Stands still between calls of `setNow`. */
export interface FakeClock extends Clock {
  setNow(now: Date): void;
}

export function createFakeClock(initialNow: Date): FakeClock {
  let currentNow = initialNow;
  return {
    getNow: () => new Date(currentNow),
    setNow(now) {
      currentNow = now;
    },
  };
}
