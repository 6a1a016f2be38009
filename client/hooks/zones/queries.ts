import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { RECORDS_KEY } from "@/hooks/app/useRecordMutation";
import { listZones } from "@/lib/operations/zones/listZones";
import type { ZoneOverview } from "@/types/zone";

/** Every zone, from head to foot. */
export function useZoneList(): UseQueryResult<ZoneOverview[]> {
  const services = useServices();
  return useQuery({ queryKey: [RECORDS_KEY, "zones"], queryFn: () => listZones(services) });
}
