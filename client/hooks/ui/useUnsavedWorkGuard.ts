import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { UNSAVED_WORK_TEXT } from "@/constants/text/common";
import type { ConfirmationRequest } from "@/contexts/ConfirmationContext";

import { useConfirmation } from "./useConfirmation";

export interface UnsavedWorkGuard {
  /** Disables the guard synchronously. Call it before navigating away after a save. */
  allowLeaving: () => void;
}

/** Asks for confirmation before a back button, swipe or navigation action removes the screen. */
export function useUnsavedWorkGuard(
  hasUnsavedWork: boolean,
  text: ConfirmationRequest = UNSAVED_WORK_TEXT,
): UnsavedWorkGuard {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const canLeave =
      isLeavingAllowedRef.current || (await requestConfirmation({ isDestructive: true, ...text }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
