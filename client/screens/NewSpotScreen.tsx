import type { ReactElement } from "react";

import { SpotForm } from "@/components/spotForm/SpotForm";
import { useCreateSpot } from "@/hooks/queries/spots";
import { useSpotForm } from "@/hooks/useSpotForm";
import { getBodyRegion } from "@/lib/rules/bodyRegions";
import type { RootScreenProps } from "@/types/navigation";

const NEW_SPOT_VALUES = { label: "", side: "none", notes: "", reminderMonths: 3 } as const;

export function NewSpotScreen({ navigation, route }: RootScreenProps<"NewSpot">): ReactElement {
  const pin = route.params?.pin ?? null;
  const createSpot = useCreateSpot();
  const { form, submitForm } = useSpotForm({
    defaultValues: { ...NEW_SPOT_VALUES, bodyArea: undefined, pin, ...(pin && getBodyRegion(pin)) },
    saveSpot: createSpot.mutateAsync,
    onSaved: (spotId) => navigation.replace("Capture", { spotId }),
  });

  return (
    <SpotForm
      form={form}
      isBusy={createSpot.isPending || createSpot.isSuccess}
      saveError={createSpot.error}
      onSubmit={submitForm}
    />
  );
}
