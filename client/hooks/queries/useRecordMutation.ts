import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { Progress, ProgressListener } from "@/types/progress";
import type { Services } from "@/types/services";

/** The key prefix of every query that reads stored records. */
export const RECORDS_KEY = "records";

export type RecordMutation<Variables, Result = void> = UseMutationResult<
  Result,
  Error,
  Variables
> & {
  /** Null unless a running operation has reported progress. */
  progress: Progress | null;
};

/**
 * Runs a writing operation and then refetches the record queries, because derived values depend on
 * several tables. The mutation stays pending until the visible queries are current.
 */
export function useRecordMutation<Variables = void, Result = void>(
  operation: (
    services: Services,
    variables: Variables,
    onProgress: ProgressListener,
  ) => Promise<Result>,
): RecordMutation<Variables, Result> {
  const services = useServices();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<Progress | null>(null);
  const mutation = useMutation({
    mutationFn: (variables: Variables) => operation(services, variables, setProgress),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] }),
    onSettled: () => setProgress(null),
  });
  return { ...mutation, progress };
}
