import { type RecordMutation, useRecordMutation } from "@/hooks/app/useRecordMutation";
import {
  deleteLocationPhoto,
  encodeLocationPhoto,
  moveLocationMarker,
  saveLocationPhoto,
} from "@/lib/operations/location/locationPhoto";
import { updateSpot } from "@/lib/operations/spots/saveSpot";
import { getBodyRegion } from "@/lib/rules/body/bodyRegions";
import type { Point } from "@/types/geometry";
import type { LoadedImage } from "@/types/services";
import type { BodyPin } from "@/types/spot";

/** Also sets the body area and side, so that they agree with the pin. */
export function useSetSpotPin(): RecordMutation<{ spotId: string; pin: BodyPin }> {
  return useRecordMutation((services, { spotId, pin }) =>
    updateSpot(services, spotId, { pin, ...getBodyRegion(pin) }),
  );
}

/** A null `image` keeps the stored photo and only moves its marker. */
export function useSaveLocationPhoto(
  spotId: string,
): RecordMutation<{ image: LoadedImage | null; marker: Point }> {
  return useRecordMutation(async (services, { image, marker }) => {
    if (image === null) return moveLocationMarker(services, spotId, marker);
    const encodedPhoto = await encodeLocationPhoto(services.imageProcessor, image);
    return saveLocationPhoto(services, spotId, { ...encodedPhoto, marker });
  });
}

export function useDeleteLocationPhoto(spotId: string): RecordMutation<void> {
  return useRecordMutation((services) => deleteLocationPhoto(services, spotId));
}
