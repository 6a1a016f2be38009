import { format, isValid, parse } from "date-fns";
import type { ChangeEvent, ReactElement } from "react";

import type { DateTimePickerProps } from "@/types/services";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

export function DateTimeInput(props: DateTimePickerProps): ReactElement {
  const { mode, value, maximumDate, accessibilityLabel, onChange } = props;

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    const date = parse(event.target.value, INPUT_FORMATS[mode], value);
    if (mode === "date") date.setHours(value.getHours(), value.getMinutes());
    if (isValid(date)) onChange(maximumDate && date > maximumDate ? maximumDate : date);
  }

  return (
    <input
      className="date-time-input"
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      max={maximumDate && format(maximumDate, INPUT_FORMATS[mode])}
      onChange={handleChange}
    />
  );
}
