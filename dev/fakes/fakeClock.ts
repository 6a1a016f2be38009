import type { Clock } from "@/types/services";

export interface FakeClock extends Clock {
  /** Freezes the clock at `now`. Null follows the system time. */
  setNow(now: Date | null): void;
}

export function createFakeClock(initialNow: Date | null): FakeClock {
  let frozenNow = initialNow;
  return {
    getNow: () => new Date(frozenNow ?? Date.now()),
    setNow(now) {
      frozenNow = now;
    },
  };
}
