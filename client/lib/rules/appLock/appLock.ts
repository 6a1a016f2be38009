import { minutesToMilliseconds } from "date-fns";

const BACKGROUND_TIMEOUT_MS = minutesToMilliseconds(1);

/**
 * Android runs pickers and system prompts as other activities, which put the app
 * in the background. That time is still limited, because the user can leave the phone from there.
 */
const SYSTEM_UI_TIMEOUT_MS = minutesToMilliseconds(10);

export interface BackgroundPeriod {
  startedAt: Date;
  /** The app was waiting for a picker or a system prompt at `startedAt`. */
  isForSystemUi: boolean;
}

/** A negative duration locks too, so that setting the clock back does not avoid the lock. */
export function shouldLockAfter(
  { startedAt, isForSystemUi }: BackgroundPeriod,
  now: Date,
): boolean {
  const durationMs = now.getTime() - startedAt.getTime();
  const timeoutMs = isForSystemUi ? SYSTEM_UI_TIMEOUT_MS : BACKGROUND_TIMEOUT_MS;
  return durationMs < 0 || durationMs >= timeoutMs;
}
