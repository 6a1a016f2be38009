import { focusManager, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { type RecordMutation, RECORDS_KEY, useRecordMutation } from "@/hooks/app/useRecordMutation";
import {
  loadEntitlement,
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
} from "@/lib/operations/paywall/entitlement";
import type { Entitlement, Plan } from "@/types/entitlement";

export const ENTITLEMENT_KEY = [RECORDS_KEY, "entitlement"];

/** The cached entitlement, which `useLaunch` loads before any screen mounts. */
export function useEntitlement(): Entitlement {
  const services = useServices();
  const { data } = useQuery({
    queryKey: ENTITLEMENT_KEY,
    queryFn: () => loadEntitlement(services),
    gcTime: Infinity,
  });
  if (data === undefined) throw new Error("useEntitlement was called before useLaunch succeeded");
  return data;
}

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ["plans"], queryFn: () => billing.getPlans(), gcTime: 0 });
}

export function useRefreshEntitlement(): RecordMutation<void, boolean> {
  return useRecordMutation(refreshEntitlement, (hasTierChanged) =>
    hasTierChanged ? [RECORDS_KEY] : ENTITLEMENT_KEY,
  );
}

export function usePurchasePlan(): RecordMutation<string> {
  return useRecordMutation(purchasePlan);
}

/** Resolves to false when there is nothing to restore. */
export function useRestorePurchases(): RecordMutation<void, boolean> {
  return useRecordMutation(restorePurchases);
}

/** Asks the store on return to the foreground once a subscription is past `expiresAt`, since it may have renewed. */
export function useSubscriptionCheck(): void {
  const { clock } = useServices();
  const { expiresAt } = useEntitlement();
  const { mutate: startRefresh } = useRefreshEntitlement();

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused && expiresAt !== null && expiresAt <= clock.getNow()) startRefresh();
      }),
    [clock, expiresAt, startRefresh],
  );
}
