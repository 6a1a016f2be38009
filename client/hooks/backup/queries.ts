import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { type RecordMutation, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { SETTINGS_KEY } from "@/hooks/settings/queries";
import { type BackupRequest, createBackup } from "@/lib/operations/backup/createBackup";
import { ensureRecoveryKey } from "@/lib/operations/backup/recoveryKey";
import {
  previewRestore,
  restoreBackup,
  type RestoreRequest,
} from "@/lib/operations/backup/restoreBackup";
import type { BackupFile, RestoreSummary } from "@/types/backup";

/** Outside the record queries, because a refetch after "Delete all data" would generate a key. */
const RECOVERY_KEY_QUERY_KEY = ["recoveryKey"];

/** Generates the key on first use. It leaves the cache with the last screen that shows it. */
export function useRecoveryKey(): UseQueryResult<string> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: RECOVERY_KEY_QUERY_KEY,
    queryFn: async () => {
      const recoveryKey = await ensureRecoveryKey(services);
      // A new key resets `isRecoveryKeyConfirmed`.
      await queryClient.invalidateQueries({ queryKey: SETTINGS_KEY });
      return recoveryKey;
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useCreateBackup(): RecordMutation<BackupRequest, BackupFile> {
  return useRecordMutation(createBackup);
}

export function useRestoreBackup(): RecordMutation<RestoreRequest, RestoreSummary> {
  return useRecordMutation(restoreBackup);
}

export function usePreviewRestore(): RecordMutation<RestoreRequest, RestoreSummary> {
  return useRecordMutation(previewRestore, () => null);
}
