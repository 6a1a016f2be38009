import { type ReactElement, type ReactNode, useRef, useState } from "react";

import { COMMON_TEXT } from "@/constants/text/common";
import { ConfirmationContext, type ConfirmationRequest } from "@/contexts/ConfirmationContext";
import { useOverlayDismissal } from "@/hooks/ui/useOverlayDismissal";

import { Button } from "./Button";
import { Dialog } from "./Dialog";

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  // The request outlives `isVisible`, so that its text stays during the exit transition.
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const resolveRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  function requestConfirmation(nextRequest: ConfirmationRequest): Promise<boolean> {
    resolveRef.current?.(false);
    setRequest(nextRequest);
    setIsVisible(true);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }

  function resolveRequest(isConfirmed: boolean): void {
    setIsVisible(false);
    resolveRef.current?.(isConfirmed);
  }

  useOverlayDismissal(isVisible, () => resolveRequest(false));

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          isVisible={isVisible}
          title={request.title}
          message={request.message}
          onDismiss={() => resolveRequest(false)}
        >
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? "destructive" : "filled"}
            onPress={() => resolveRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? COMMON_TEXT.cancel}
            variant="text"
            onPress={() => resolveRequest(false)}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}
