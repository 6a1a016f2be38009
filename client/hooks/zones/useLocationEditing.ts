import { useNavigation } from "@react-navigation/native";
import { noop } from "es-toolkit";
import { useState } from "react";

import { REMOVE_LOCATION_TEXT, SPOT_LOCATION_TEXT } from "@/constants/text/zones";
import { useConfirmation } from "@/hooks/ui/useConfirmation";
import { useExclusiveAction } from "@/hooks/ui/useExclusiveAction";
import { useToast } from "@/hooks/ui/useToast";
import { useUnsavedWorkGuard } from "@/hooks/ui/useUnsavedWorkGuard";
import type { Point } from "@/types/geometry";
import type { SpotOverview } from "@/types/spotViews";
import type { ZoneOverview, ZonePhoto, ZonePoint } from "@/types/zone";

import { useSetSpotLocation } from "./queries";

export interface LocationEditing {
  /** The zones that have a photo. */
  choices: (ZoneOverview & { latestPhoto: ZonePhoto })[];
  /** The latest photo of the chosen zone. Undefined without `choices`. */
  photo: ZonePhoto | undefined;
  chooseZone: (zoneId: string) => void;
  addZone: () => void;
  marker: Point | null;
  setMarker: (marker: Point) => void;
  hasChanges: boolean;
  saveLocation: () => void;
  removeLocation: () => void;
  isBusy: boolean;
  error: Error | null;
}

export function useLocationEditing(
  { spot, location }: SpotOverview,
  zones: ZoneOverview[],
): LocationEditing {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();
  const mutation = useSetSpotLocation(spot.id);
  // `knownIds` lists the zones that existed when the user asked for a new one.
  const [choice, setChoice] = useState<{ zoneId?: string; knownIds?: string[] }>({
    zoneId: location?.zoneId,
  });
  const [newPoint, setNewPoint] = useState<ZonePoint | null>(null);

  const choices = zones.flatMap(({ latestPhoto, ...overview }) =>
    latestPhoto ? [{ ...overview, latestPhoto }] : [],
  );
  const chosenZone =
    choices.find(({ zone }) => choice.knownIds?.includes(zone.id) === false) ??
    choices.find(({ zone }) => zone.id === choice.zoneId) ??
    choices.find(
      ({ zone }) => zone.bodyArea === spot.bodyArea && [spot.side, "none"].includes(zone.side),
    ) ??
    choices.at(0);
  const photo = chosenZone?.latestPhoto;
  const shownPoint = [newPoint, location].find((point) => point?.zonePhotoId === photo?.id);
  const hasChanges = newPoint !== null && shownPoint === newPoint;
  const { allowLeaving } = useUnsavedWorkGuard(hasChanges);

  async function storePoint(point: ZonePoint | null, toastText: string): Promise<void> {
    // A failure is shown through `mutation.error`.
    await mutation.mutateAsync(point).then(() => {
      showToast(toastText);
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    }, noop);
  }

  const saveLocation = useExclusiveAction(() => storePoint(newPoint, SPOT_LOCATION_TEXT.saved));
  const removeLocation = useExclusiveAction(async () => {
    if (await requestConfirmation({ ...REMOVE_LOCATION_TEXT, isDestructive: true }))
      await storePoint(null, SPOT_LOCATION_TEXT.removed);
  });

  function addZone(): void {
    setChoice({ ...choice, knownIds: zones.map(({ zone }) => zone.id) });
    navigation.navigate("NewZone", { shouldReturnToOpener: true });
  }

  return {
    choices,
    photo,
    chooseZone: (zoneId) => setChoice({ zoneId }),
    addZone,
    marker: shownPoint?.marker ?? null,
    setMarker: (marker) => photo && setNewPoint({ zonePhotoId: photo.id, marker }),
    hasChanges,
    saveLocation,
    removeLocation,
    isBusy: mutation.isPending || mutation.isSuccess,
    error: mutation.error,
  };
}
