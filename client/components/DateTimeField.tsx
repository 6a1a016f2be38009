import { useState, type ReactElement } from "react";

import { formatDate, formatTime } from "@/constants/text/formats";
import { useServices } from "@/contexts/ServicesContext";

import { DateTimeDialog } from "./DateTimeDialog";
import { FieldButton } from "./FieldButton";
import type { FieldProps } from "./FieldLayout";

interface DateTimeFieldProps extends FieldProps {
  mode: "date" | "time";
  /** The picker opens at the current time when this is null. */
  value: Date | null;
  placeholder?: string;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

export function DateTimeField({
  mode,
  value,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = mode === "date" ? formatDate : formatTime;

  return (
    <>
      <FieldButton
        {...fieldProps}
        icon={mode === "date" ? "calendar" : "clock"}
        valueText={value && formatValue(value)}
        onPress={() => setIsOpen(true)}
      />
      <DateTimeDialog
        isVisible={isOpen}
        title={fieldProps.label}
        mode={mode}
        value={value ?? clock.getNow()}
        maximumDate={maximumDate}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
