import { useEffect, useEffectEvent } from "react";

const listeners = new Set<() => void>();

/** Closes every open sheet and confirmation, which would otherwise stay above the next screen. */
export function dismissOverlays(): void {
  for (const listener of listeners) listener();
}

/** Calls `onDismiss` when `dismissOverlays` runs while `isOpen`. */
export function useOverlayDismissal(isOpen: boolean, onDismiss: () => void): void {
  const handleDismissal = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!isOpen) return;
    function notifyOverlay(): void {
      handleDismissal();
    }
    listeners.add(notifyOverlay);
    return () => void listeners.delete(notifyOverlay);
  }, [isOpen]);
}
