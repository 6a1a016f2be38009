import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useWatch } from "react-hook-form";

import { SPOT_FORM_TEXT } from "@/constants/text/spotForm";
import { useRecordMutation } from "@/hooks/app/useRecordMutation";
import { createSpot } from "@/lib/operations/spots/saveSpot";
import { trackSpot } from "@/lib/operations/zones/locateSpot";
import { type BodyRegion, getBodyRegion } from "@/lib/rules/body/bodyRegions";
import { suggestLabel, suggestReminderMonths } from "@/lib/rules/spotForm/spotDefaults";
import type { RootScreenProps } from "@/types/navigation";
import type { Spot, SpotFormValues } from "@/types/spot";
import type { Zone } from "@/types/zone";

import { type SpotFormState, useSpotForm } from "./useSpotForm";

export interface NewSpotForm extends SpotFormState {
  isBusy: boolean;
  saveError: Error | null;
}

/** `zone` is the zone of the route's `origin`. `spots` is oldest first. */
export function useNewSpotForm(spots: Spot[], zone: Zone | undefined): NewSpotForm {
  const navigation = useNavigation<RootScreenProps<"NewSpot">["navigation"]>();
  const { pin, origin, shouldReturnToOpener, shouldSkipCapture } =
    useRoute<RootScreenProps<"NewSpot">["route"]>().params ?? {};
  const creation = useRecordMutation((services, values: SpotFormValues) =>
    origin ? trackSpot(services, values, origin) : createSpot(services, values),
  );
  const initialRegion = zone ?? (pin && getBodyRegion(pin));

  function getSuggestedLabel(region: BodyRegion): string {
    const isZoneRegion = region.bodyArea === zone?.bodyArea;
    return suggestLabel(
      isZoneRegion ? zone.name : SPOT_FORM_TEXT.formatBaseName(region),
      region.bodyArea,
      spots,
    );
  }

  const initialLabel = initialRegion ? getSuggestedLabel(initialRegion) : "";
  const state = useSpotForm({
    defaultValues: {
      label: initialLabel,
      bodyArea: initialRegion?.bodyArea,
      side: initialRegion?.side ?? "none",
      pin: pin ?? null,
      notes: "",
      reminderMonths: suggestReminderMonths(spots),
    },
    saveSpot: creation.mutateAsync,
    onSaved: (spotId) =>
      shouldSkipCapture
        ? navigation.goBack()
        : navigation.replace("Capture", { spotId, shouldReturnToOpener }),
  });

  // The name follows the area and side until the user types one.
  const { control, getValues, setValue } = state.form;
  const [bodyArea, side] = useWatch({ control, name: ["bodyArea", "side"] });
  const suggestedLabelRef = useRef(initialLabel);
  const updateLabel = useEffectEvent((region: BodyRegion) => {
    if (!["", suggestedLabelRef.current].includes(getValues("label"))) return;
    suggestedLabelRef.current = getSuggestedLabel(region);
    setValue("label", suggestedLabelRef.current, { shouldValidate: true });
  });
  useEffect(() => {
    if (bodyArea !== undefined) updateLabel({ bodyArea, side });
  }, [bodyArea, side]);

  return { ...state, isBusy: creation.isPending || creation.isSuccess, saveError: creation.error };
}
