import { min } from "date-fns";
import type { ReactElement } from "react";
import { Controller, type Control } from "react-hook-form";

import { Card } from "@/components/Card";
import { DateTimeField } from "@/components/DateTimeField";
import { TextField } from "@/components/TextField";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { useServices } from "@/contexts/ServicesContext";
import type { PhotoFormValues } from "@/hooks/usePhotoForm";

export function PhotoFields({ control }: { control: Control<PhotoFormValues> }): ReactElement {
  const { clock } = useServices();

  return (
    <Card>
      <Controller
        control={control}
        name="takenAt"
        render={({ field }) => (
          <DateTimeField
            label={PHOTO_DETAIL_TEXT.date}
            mode="date"
            maximumDate={clock.getNow()}
            value={field.value}
            // The picker keeps the time of day, which can put today's date in the future.
            onChange={(date) => field.onChange(min([date, clock.getNow()]))}
          />
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            multiline
            ref={field.ref}
            label={PHOTO_DETAIL_TEXT.note}
            placeholder={PHOTO_DETAIL_TEXT.notePlaceholder}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
    </Card>
  );
}
