import { use } from "react";

import { ConfirmationContext, type RequestConfirmation } from "@/contexts/ConfirmationContext";

export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (requestConfirmation === null) {
    throw new Error("useConfirmation was called outside ConfirmationProvider");
  }
  return requestConfirmation;
}
