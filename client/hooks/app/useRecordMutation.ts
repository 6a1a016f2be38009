import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from "@tanstack/react-query";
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
 * Runs a writing operation, and stays pending until the mounted queries are current again. Derived
 * values depend on several tables, so all record queries refetch unless `getStaleKey` returns a
 * narrower key, or null for none.
 */
export function useRecordMutation<Variables = void, Result = void>(
  operation: (
    services: Services,
    variables: Variables,
    onProgress: ProgressListener,
  ) => Promise<Result>,
  getStaleKey: (result: Result, variables: Variables) => QueryKey | null = () => [RECORDS_KEY],
): RecordMutation<Variables, Result> {
  const services = useServices();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState<Progress | null>(null);
  const mutation = useMutation({
    mutationFn: (variables: Variables) => operation(services, variables, setProgress),
    onSuccess: async (result, variables) => {
      const queryKey = getStaleKey(result, variables);
      if (queryKey !== null) await queryClient.invalidateQueries({ queryKey });
    },
    onSettled: () => setProgress(null),
  });
  return { ...mutation, progress };
}
