import { useQuery } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { type RecordMutation, RECORDS_KEY, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { deleteAllData } from "@/lib/operations/settings/deleteAllData";
import {
  isReminderTimeChanged,
  loadSettings,
  updateSettings,
} from "@/lib/operations/settings/settings";
import type { Settings } from "@/types/settings";

export const SETTINGS_KEY = [RECORDS_KEY, "settings"];

/** `useLaunch` loads the settings before any screen mounts. */
export function useSettings(): Settings {
  const services = useServices();
  const { data } = useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => loadSettings(services),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  if (data === undefined) throw new Error("useSettings was called before useLaunch succeeded");
  return data;
}

export function useUpdateSettings(): RecordMutation<Partial<Settings>> {
  return useRecordMutation(updateSettings, (_result, changes) =>
    isReminderTimeChanged(changes) ? [RECORDS_KEY] : SETTINGS_KEY,
  );
}

export function useAcceptDisclaimer(): RecordMutation<void> {
  return useRecordMutation((services) =>
    updateSettings(services, { disclaimerAcceptedAt: services.clock.getNow() }),
  );
}

export function useDeleteAllData(): RecordMutation<void> {
  return useRecordMutation(deleteAllData);
}
