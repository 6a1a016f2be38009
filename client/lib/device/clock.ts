import type { Clock } from "@/types/services";

export function createClock(): Clock {
  return { getNow: () => new Date() };
}
