import { useRef } from "react";

/**
 * Returns a function that ignores calls while `action` is still running. A busy state alone misses
 * a second tap that arrives before the next render. `action` must handle its own errors.
 */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => void {
  const isRunningRef = useRef(false);

  return (...actionArguments) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    void action(...actionArguments).finally(() => {
      isRunningRef.current = false;
    });
  };
}
