import { StackActions, useNavigation } from "@react-navigation/native";
import { pick } from "es-toolkit";
import type { ReactElement } from "react";

import { useSpotForm } from "@/hooks/spotForm/useSpotForm";
import { useUpdateSpot } from "@/hooks/spots/queries";
import { spotFormSchema } from "@/types/spot";
import type { SpotOverview } from "@/types/spotViews";

import { DeleteSpotButton } from "./DeleteSpotButton";
import { SpotForm } from "./SpotForm";

export function EditSpotForm({ overview }: { overview: SpotOverview }): ReactElement {
  const navigation = useNavigation();
  const updateSpot = useUpdateSpot(overview.spot.id);
  const { form, submitForm, allowLeaving } = useSpotForm({
    defaultValues: pick(overview.spot, spotFormSchema.keyof().options),
    saveSpot: updateSpot.mutateAsync,
    onSaved: () => navigation.goBack(),
  });

  function returnToTabs(): void {
    allowLeaving();
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <SpotForm
      form={form}
      isBusy={updateSpot.isPending || updateSpot.isSuccess}
      saveError={updateSpot.error}
      onSubmit={submitForm}
    >
      <DeleteSpotButton overview={overview} onDeleted={returnToTabs} />
    </SpotForm>
  );
}
