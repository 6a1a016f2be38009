import { useState } from "react";

import { type RecordMutation, useRecordMutation } from "@/hooks/app/useRecordMutation";
import type { ConfirmRevision, RevisionControl } from "@/lib/operations/photos/reviseSpot";
import { hasErrorCode } from "@/types/errors";
import type { Services } from "@/types/services";

/**
 * Runs an operation that may ask for confirmation. `progress` is null from the question on, and a
 * refusal rejects with `cancelled` but leaves `error` null.
 */
export function useRevisionMutation<Variables, Result = void>(
  operation: (
    services: Services,
    variables: Variables,
    control: RevisionControl,
  ) => Promise<Result>,
  confirmRevision: ConfirmRevision,
): RecordMutation<Variables, Result> {
  const [isPlanned, setIsPlanned] = useState(false);
  const mutation = useRecordMutation<Variables, Result>((services, variables, onProgress) => {
    setIsPlanned(false);
    return operation(services, variables, {
      onProgress,
      confirmRevision: (effects) => {
        setIsPlanned(true);
        return confirmRevision(effects);
      },
    });
  });

  const error = hasErrorCode(mutation.error, "cancelled") ? null : mutation.error;
  return { ...mutation, error, progress: isPlanned ? null : mutation.progress } as typeof mutation;
}
