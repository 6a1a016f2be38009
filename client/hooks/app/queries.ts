import { focusManager, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { ENTITLEMENT_KEY, useRefreshEntitlement } from "@/hooks/paywall/queries";
import { SETTINGS_KEY, useSettings } from "@/hooks/settings/queries";
import {
  launchApp,
  type LaunchResult,
  refreshReminders,
  runLaunchMaintenance,
} from "@/lib/operations/app/launchApp";
import { remeasureOutdatedSpots } from "@/lib/operations/photos/remeasureSpots";

import { RECORDS_KEY, useRecordMutation } from "./useRecordMutation";

/** Opens the database. Screens mount only after this query succeeds; `refetch` retries. */
export function useLaunch(): UseQueryResult<LaunchResult> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["launch"],
    queryFn: async () => {
      const result = await launchApp(services);
      queryClient.setQueryData(SETTINGS_KEY, result.settings);
      queryClient.setQueryData(ENTITLEMENT_KEY, result.entitlement);
      return result;
    },
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Starts the work that the first screen does not wait for. */
export function useBackgroundWork(launch: LaunchResult): void {
  const services = useServices();
  const isDisclaimerAccepted = useSettings().disclaimerAcceptedAt !== null;
  const queryClient = useQueryClient();
  // Each spot refreshes the screens as it finishes, so nothing is stale at the end.
  const { mutate: startRemeasurement } = useRecordMutation(remeasureOutdatedSpots, () => null);
  const { mutate: startEntitlementRefresh } = useRefreshEntitlement();

  useEffect(() => {
    void runLaunchMaintenance(services, launch).then(() =>
      startRemeasurement(() => void queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] })),
    );
  }, [services, launch, queryClient, startRemeasurement]);

  // "Delete all data" erases the cached entitlement, so acceptance triggers a refresh as well.
  useEffect(() => {
    if (isDisclaimerAccepted) startEntitlementRefresh();
  }, [startEntitlementRefresh, isDisclaimerAccepted]);

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) void refreshReminders(services);
      }),
    [services],
  );
}
