import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { type RecordMutation, RECORDS_KEY, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { loadSkinCheck } from "@/lib/operations/skinCheck/loadSkinCheck";
import {
  finishSkinCheck,
  type SkinCheckChange,
  startSkinCheck,
  updateSkinCheck,
} from "@/lib/operations/skinCheck/saveSkinCheck";
import type { ItemReference, SkinCheckRecords } from "@/types/skinCheck";

const SKIN_CHECK_KEY = [RECORDS_KEY, "skinCheck"];

export function useSkinCheckRecords(): UseQueryResult<SkinCheckRecords | null> {
  const services = useServices();
  return useQuery({ queryKey: SKIN_CHECK_KEY, queryFn: () => loadSkinCheck(services) });
}

export function useStartSkinCheck(): RecordMutation<ItemReference[]> {
  return useRecordMutation(startSkinCheck, () => SKIN_CHECK_KEY);
}

/** Skip and Back move no due date, so they do not refetch the spot and zone lists. */
export function useUpdateSkinCheck(): RecordMutation<SkinCheckChange, boolean> {
  return useRecordMutation(updateSkinCheck, (hasSelfCheckChanged) =>
    hasSelfCheckChanged ? [RECORDS_KEY] : SKIN_CHECK_KEY,
  );
}

export function useFinishSkinCheck(): RecordMutation<void> {
  return useRecordMutation(finishSkinCheck, () => SKIN_CHECK_KEY);
}
