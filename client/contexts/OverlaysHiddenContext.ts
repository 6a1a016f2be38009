import { createContext } from "react";

/**
 * Sheets, dialogs and toasts draw above every view, including the lock screen. While this is true
 * they render nothing.
 */
export const OverlaysHiddenContext = createContext(false);
