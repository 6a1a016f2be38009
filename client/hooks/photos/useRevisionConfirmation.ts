import { compact } from "es-toolkit";

import { describeEffects, describeMove } from "@/constants/text/spotRevision";
import type { ConfirmationRequest } from "@/contexts/ConfirmationContext";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import type { ConfirmRevision } from "@/lib/operations/photos/reviseSpot";

/** Returns a function that shows `request`, with the edit's effects before its own message. */
export function useRevisionConfirmation(
  request: Omit<ConfirmationRequest, "message"> & { message?: string },
): ConfirmRevision {
  const requestConfirmation = useConfirmation();

  return (effects, destination) =>
    requestConfirmation({
      isDestructive: Boolean(effects.loweredWarning ?? destination?.effects.loweredWarning),
      ...request,
      message: compact([
        ...(destination ? describeMove(effects, destination) : describeEffects(effects)),
        request.message,
      ]).join(destination ? "\n\n" : " "),
    });
}
