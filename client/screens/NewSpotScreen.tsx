import type { ReactElement } from "react";

import { SpotForm } from "@/components/spotForm/SpotForm";
import { useSpotForm } from "@/hooks/spotForm/useSpotForm";
import { useCreateSpot } from "@/hooks/spots/queries";
import { getBodyRegion } from "@/lib/rules/body/bodyRegions";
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
