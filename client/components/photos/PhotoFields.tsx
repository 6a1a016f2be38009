import type { ReactElement } from "react";
import { type Control, Controller } from "react-hook-form";

import { Card } from "@/components/ui/Card";
import { DateField } from "@/components/ui/DateField";
import { TextField } from "@/components/ui/TextField";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import type { PhotoFormValues } from "@/hooks/photos/usePhotoForm";

interface PhotoFieldsProps {
  control: Control<PhotoFormValues>;
  isPickerOpen: boolean;
  setIsPickerOpen: (isOpen: boolean) => void;
}

export function PhotoFields({
  control,
  isPickerOpen,
  setIsPickerOpen,
}: PhotoFieldsProps): ReactElement {
  return (
    <Card>
      <Controller
        control={control}
        name="takenAt"
        render={({ field }) => (
          <DateField
            label={PHOTO_DETAIL_TEXT.date}
            value={field.value}
            onChange={field.onChange}
            isPickerOpen={isPickerOpen}
            setIsPickerOpen={setIsPickerOpen}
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
