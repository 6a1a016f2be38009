import { use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { OverlaysHiddenContext } from "@/contexts/OverlaysHiddenContext";
import { ToastContext, type ToastMessage } from "@/contexts/ToastContext";

import { Toast } from "./Toast";

const TOAST_DURATION_MS = 3500;
const ERROR_TOAST_DURATION_MS = 7000;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const isHidden = use(OverlaysHiddenContext);
  const [message, setMessage] = useState<ToastMessage | null>(null);
  const [expiredMessage, setExpiredMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(
      [message.text, message.detail].filter(Boolean).join(". "),
    );
    const durationMs = message.isError ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setExpiredMessage(message), durationMs);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && !isHidden && <Toast message={message} isVisible={message !== expiredMessage} />}
    </ToastContext>
  );
}
