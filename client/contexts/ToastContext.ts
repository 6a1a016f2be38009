import { createContext } from "react";

export interface ToastMessage {
  text: string;
  detail?: string;
  isError: boolean;
}

export const ToastContext = createContext<((message: ToastMessage) => void) | null>(null);
