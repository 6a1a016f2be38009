import { use } from "react";

import { getErrorText } from "@/constants/text/errors";
import { ToastContext } from "@/contexts/ToastContext";

export interface ToastControls {
  showToast: (text: string, detail?: string) => void;
  showError: (error: unknown) => void;
}

export function useToast(): ToastControls {
  const showMessage = use(ToastContext);
  if (showMessage === null) throw new Error("useToast was called outside ToastProvider");
  return {
    showToast: (text, detail) => showMessage({ text, detail, isError: false }),
    showError: (error) => {
      const { title, message } = getErrorText(error);
      showMessage({ text: title, detail: message, isError: true });
    },
  };
}
