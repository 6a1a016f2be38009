import type { ReactElement } from "react";
import { type UseFormReturn, useFormState } from "react-hook-form";

import { PinField } from "@/components/body/PinField";
import { Notice } from "@/components/ui/Notice";
import { SPOT_FORM_TEXT } from "@/constants/text/spotForm";
import { useSpotLocation } from "@/hooks/spotForm/useSpotLocation";
import type { SpotFormValues } from "@/types/spot";

import { BodyAreaField, SideField } from "./SelectFields";

export function SpotLocationFields({
  form,
}: {
  form: UseFormReturn<SpotFormValues>;
}): ReactElement {
  const { errors } = useFormState({ control: form.control });
  const { bodyArea, side, pin, clearedPin, setBodyArea, setSide, setPin } = useSpotLocation(form);

  return (
    <>
      <BodyAreaField value={bodyArea} error={errors.bodyArea?.message} onChange={setBodyArea} />
      <SideField value={side} onChange={setSide} />
      {clearedPin && (
        <Notice
          tone="warning"
          icon="map-pin"
          title={SPOT_FORM_TEXT.pinClearedTitle}
          message={SPOT_FORM_TEXT.pinClearedMessage}
          actions={[{ label: SPOT_FORM_TEXT.undo, onPress: () => setPin(clearedPin) }]}
        />
      )}
      <PinField pin={pin} region={bodyArea && { bodyArea, side }} onChange={setPin} />
    </>
  );
}
