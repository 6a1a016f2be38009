import { useEffect, useRef } from "react";

export interface Cancellation {
  /** Returns the signal for a new run. */
  createSignal: () => AbortSignal;
  cancelRun: () => void;
}

/** Unmounting also cancels the current run. */
export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal: () => {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    cancelRun: () => controllerRef.current?.abort(),
  };
}
