import pLimit from "p-limit";

import { AppError } from "@/types/errors";

const writeQueue = pLimit(1);

/**
 * Runs writing operations one at a time, so that the records that one has read stay current until
 * it commits. Calls must not be nested.
 */
export function enqueueWrite<Result>(operation: () => Promise<Result>): Promise<Result> {
  return writeQueue(operation);
}

/** Runs a step whose failure must not fail its operation, because the next launch repeats it. */
export async function runRecoverableStep(
  stepName: string,
  step: () => Promise<void>,
): Promise<void> {
  try {
    await step();
  } catch (error) {
    console.warn(`${stepName} failed and will be repeated at the next launch`, error);
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError("cancelled", "the operation's signal was aborted");
}
