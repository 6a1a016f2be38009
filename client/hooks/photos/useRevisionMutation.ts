import { useState } from "react";

import { type RecordMutation, useRecordMutation } from "@/hooks/app/useRecordMutation";
import type { ConfirmRevision, RevisionControl } from "@/lib/operations/photos/reviseSpot";
import { hasErrorCode } from "@/types/errors";
import type { Services } from "@/types/services";

export type RevisionMutation<Variables, Result> = RecordMutation<Variables, Result> & {
  /** The operation is running and has asked no question yet. */
  isPlanning: boolean;
};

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
): RevisionMutation<Variables, Result> {
  const [isPlanned, setIsPlanned] = useState(false);
  const mutation = useRecordMutation<Variables, Result>((services, variables, onProgress) => {
    setIsPlanned(false);
    return operation(services, variables, {
      onProgress,
      confirmRevision: (...question) => {
        setIsPlanned(true);
        return confirmRevision(...question);
      },
    });
  });

  const error = hasErrorCode(mutation.error, "cancelled") ? null : mutation.error;
  const progress = isPlanned ? null : mutation.progress;
  return {
    ...({ ...mutation, error, progress } as typeof mutation),
    isPlanning: mutation.isPending && !isPlanned,
  };
}
