import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { RECORDS_KEY } from "@/hooks/app/useRecordMutation";
import { findNextDueAt } from "@/lib/operations/reminders/dueItems";
import { isReminderOverdue } from "@/lib/rules/reminders/reminders";

/** A single long timer would miss a change of the clock, and pauses while the phone sleeps. */
export const DUE_POLL_INTERVAL_MS = 5_000;

/** Refetches the records when an item becomes due while the app is open. */
export function useDueRefresh(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: nextDueAt } = useQuery({
    queryKey: [RECORDS_KEY, "nextDueAt"],
    queryFn: () => findNextDueAt(services),
  });

  useEffect(() => {
    if (!nextDueAt) return;
    const interval = setInterval(() => {
      if (!isReminderOverdue(nextDueAt, services.clock.getNow())) return;
      clearInterval(interval);
      void queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] });
    }, DUE_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [nextDueAt, queryClient, services]);
}
