import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { RECORDS_KEY } from "@/hooks/app/useRecordMutation";
import type { PermissionStatus } from "@/types/services";

/** Refetches with the records, because any writing operation may prompt for the permission. */
export function useNotificationPermission(): UseQueryResult<PermissionStatus> {
  const { reminderScheduler } = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, "notificationPermission"],
    queryFn: () => reminderScheduler.getPermission(),
    refetchOnWindowFocus: "always",
  });
}
