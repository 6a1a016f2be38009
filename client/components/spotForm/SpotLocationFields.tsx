import type { ReactElement } from "react";
import { type UseFormReturn, useFormState } from "react-hook-form";

import { PinField } from "@/components/body/PinField";
import { Notice } from "@/components/ui/Notice";
import { SelectField } from "@/components/ui/SelectField";
import { BODY_AREA_LABELS, BODY_SIDE_LABELS } from "@/constants/text/spot";
import { SPOT_FORM_TEXT } from "@/constants/text/spotForm";
import { useSpotLocation } from "@/hooks/spotForm/useSpotLocation";
import { BODY_AREAS, BODY_SIDES, type SpotFormValues } from "@/types/spot";

const BODY_AREA_OPTIONS = BODY_AREAS.map((value) => ({ value, label: BODY_AREA_LABELS[value] }));
const SIDE_OPTIONS = BODY_SIDES.map((value) => ({ value, label: BODY_SIDE_LABELS[value] }));

export function SpotLocationFields({
  form,
}: {
  form: UseFormReturn<SpotFormValues>;
}): ReactElement {
  const { errors } = useFormState({ control: form.control });
  const { bodyArea, side, pin, clearedPin, setBodyArea, setSide, setPin } = useSpotLocation(form);

  return (
    <>
      <SelectField
        label={SPOT_FORM_TEXT.bodyArea}
        placeholder={SPOT_FORM_TEXT.bodyAreaPlaceholder}
        error={errors.bodyArea?.message}
        options={BODY_AREA_OPTIONS}
        value={bodyArea ?? null}
        onChange={setBodyArea}
      />
      <SelectField
        label={SPOT_FORM_TEXT.side}
        hint={SPOT_FORM_TEXT.sideHint}
        options={SIDE_OPTIONS}
        value={side}
        onChange={setSide}
      />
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
