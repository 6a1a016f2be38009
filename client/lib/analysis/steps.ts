import { delay } from "es-toolkit";

/** A timer costs up to a frame on a phone, so several short steps share one block. */
const MAX_BLOCK_MS = 20;

/** A computation with a bare `yield` wherever it may be suspended. */
export type Steps<Result> = Generator<void, Result>;

/** Runs `steps` to the end, and blocks the thread meanwhile. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs `steps`, and lets rendering and touches run between them. Rejects once `signal` aborts. */
export async function runStepsAsync<Result>(
  steps: Steps<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  let blockStartMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - blockStartMs >= MAX_BLOCK_MS) {
      await delay(0, { signal });
      blockStartMs = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
