import { min } from "date-fns";
import type { ReactElement } from "react";

import { formatDate } from "@/constants/text/formats";
import { useServices } from "@/contexts/ServicesContext";

import { DateTimeDialog } from "./DateTimeDialog";
import { FieldButton } from "./FieldButton";
import type { FieldProps } from "./FieldLayout";

interface DateFieldProps extends FieldProps {
  /** The picker opens on today when this is null. */
  value: Date | null;
  placeholder?: string;
  /** Defaults to `label`. */
  pickerTitle?: string;
  isPickerOpen: boolean;
  setIsPickerOpen: (isOpen: boolean) => void;
  onChange: (value: Date) => void;
}

/** Accepts no date in the future. */
export function DateField({
  value,
  pickerTitle,
  isPickerOpen,
  setIsPickerOpen,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { clock } = useServices();

  return (
    <>
      <FieldButton
        {...fieldProps}
        icon="calendar"
        valueText={value && formatDate(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimeDialog
        isVisible={isPickerOpen}
        title={pickerTitle ?? fieldProps.label}
        mode="date"
        value={min([value ?? clock.getNow(), clock.getNow()])}
        maximumDate={clock.getNow()}
        // The picker keeps the time of day, which can put today's date in the future.
        onChange={(date) => onChange(min([date, clock.getNow()]))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
