import { useRecordMutation } from "@/hooks/app/useRecordMutation";
import { useCancellation } from "@/hooks/ui/useCancellation";
import { useToast } from "@/hooks/ui/useToast";
import { loadZoneDetail } from "@/lib/operations/zones/loadZoneDetail";
import { searchZone } from "@/lib/operations/zones/searchZone";
import type { Progress } from "@/types/progress";
import type { ZoneDetail } from "@/types/zone";

export interface MarkSearch {
  /** Resolves to the zone as it is afterwards, or to null after a failure, which it shows. */
  startSearch: () => Promise<ZoneDetail | null>;
  cancelSearch: () => void;
  isSearching: boolean;
  progress: Progress | null;
}

export function useMarkSearch(zoneId: string): MarkSearch {
  const { showError } = useToast();
  const { createSignal, cancelRun } = useCancellation();
  const search = useRecordMutation(async (services, signal: AbortSignal, onProgress) => {
    await searchZone(services, zoneId, { signal, onProgress });
    return loadZoneDetail(services, zoneId);
  });

  function startSearch(): Promise<ZoneDetail | null> {
    cancelRun();
    return search.mutateAsync(createSignal()).catch((error: unknown) => {
      showError(error);
      return null;
    });
  }

  return {
    startSearch,
    cancelSearch: cancelRun,
    isSearching: search.isPending,
    progress: search.progress,
  };
}
