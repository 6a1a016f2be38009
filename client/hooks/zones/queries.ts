import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { type RecordMutation, RECORDS_KEY, useRecordMutation } from "@/hooks/app/useRecordMutation";
import { deleteZone, deleteZonePhoto } from "@/lib/operations/zones/deleteZone";
import { setMarkDismissed } from "@/lib/operations/zones/dismissMark";
import { listZones } from "@/lib/operations/zones/listZones";
import { loadZoneDetail } from "@/lib/operations/zones/loadZoneDetail";
import { loadUncomparedRects, loadZoneMapping } from "@/lib/operations/zones/loadZoneMapping";
import { setSpotLocation } from "@/lib/operations/zones/locateSpot";
import { createZone, type NewZone, updateZone } from "@/lib/operations/zones/saveZone";
import {
  type NewZonePhoto,
  saveZonePhoto,
  setZonePhotoDate,
} from "@/lib/operations/zones/saveZonePhoto";
import { encodeZonePhoto } from "@/lib/operations/zones/zoneImages";
import type { PixelRect } from "@/types/geometry";
import type { LoadedImage } from "@/types/services";
import type { ZoneDetail, ZoneFormValues, ZoneOverview, ZonePhoto, ZonePoint } from "@/types/zone";
import type { ZoneMapping } from "@/types/zoneAnalysis";

/** Every zone, from head to foot. */
export function useZoneList(): UseQueryResult<ZoneOverview[]> {
  const services = useServices();
  return useQuery({ queryKey: [RECORDS_KEY, "zones"], queryFn: () => listZones(services) });
}

export function useZoneDetail(zoneId: string): UseQueryResult<ZoneDetail> {
  const services = useServices();
  return useQuery({
    queryKey: [RECORDS_KEY, "zones", zoneId],
    queryFn: () => loadZoneDetail(services, zoneId),
  });
}

/** These take seconds without a stored alignment, so they are not refetched after each write. */
const ALIGNMENT_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0, structuralSharing: false };

export function useZoneMapping(pair: {
  earlier: ZonePhoto;
  later: ZonePhoto;
}): UseQueryResult<ZoneMapping | null> {
  const services = useServices();
  return useQuery({
    ...ALIGNMENT_QUERY_OPTIONS,
    queryKey: ["zoneMapping", pair.earlier.filePath, pair.later.filePath],
    queryFn: ({ signal }) => loadZoneMapping(services, pair, signal),
  });
}

/** Empty while it loads, and for a photo that is not aligned. */
export function useUncomparedRects(photo: ZonePhoto): PixelRect[] {
  const services = useServices();
  const { data } = useQuery({
    ...ALIGNMENT_QUERY_OPTIONS,
    // A photo is pending between two searches, so the status in the key drops the previous result.
    queryKey: ["uncomparedRects", photo.filePath, photo.searchStatus],
    queryFn: ({ signal }) => loadUncomparedRects(services, photo, signal),
    enabled: photo.searchStatus === "aligned",
  });
  return data ?? [];
}

export function useCreateZone(): RecordMutation<NewZone, string> {
  return useRecordMutation(createZone);
}

export function useUpdateZone(zoneId: string): RecordMutation<ZoneFormValues> {
  return useRecordMutation((services, values) => updateZone(services, zoneId, values));
}

export function useDeleteZone(): RecordMutation<string> {
  return useRecordMutation(deleteZone);
}

export function useSaveZonePhoto(
  zoneId: string,
): RecordMutation<
  Pick<NewZonePhoto, "takenAt" | "isDateFromClock"> & { image: LoadedImage },
  string
> {
  return useRecordMutation(async (services, { image, ...dates }) => {
    const encodedPhoto = await encodeZonePhoto(services.imageProcessor, image);
    return saveZonePhoto(services, { zoneId, ...dates, ...encodedPhoto });
  });
}

export function useSetZonePhotoDate(photoId: string): RecordMutation<Date> {
  return useRecordMutation((services, takenAt) => setZonePhotoDate(services, photoId, takenAt));
}

export function useDeleteZonePhoto(): RecordMutation<string> {
  return useRecordMutation(deleteZonePhoto);
}

export function useSetMarkDismissed(): RecordMutation<{ markId: string; isDismissed: boolean }> {
  return useRecordMutation((services, { markId, isDismissed }) =>
    setMarkDismissed(services, markId, isDismissed),
  );
}

export function useSetSpotLocation(spotId: string): RecordMutation<ZonePoint | null> {
  return useRecordMutation((services, point) => setSpotLocation(services, spotId, point));
}
