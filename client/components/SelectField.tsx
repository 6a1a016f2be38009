import type { ReactElement } from "react";
import { Platform } from "react-native";

import type { FieldProps } from "./FieldLayout";
import { SelectFieldDropdown } from "./SelectFieldDropdown";
import { SelectFieldWheel } from "./SelectFieldWheel";

export interface SelectFieldProps<Value extends string | number> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  placeholder?: string;
  onChange: (value: Value) => void;
}

/** The iOS picker is a 216 pt wheel and needs a sheet. The others open their own option list. */
export function SelectField<Value extends string | number>(
  props: SelectFieldProps<Value>,
): ReactElement {
  return Platform.OS === "ios" ? (
    <SelectFieldWheel {...props} />
  ) : (
    <SelectFieldDropdown {...props} />
  );
}
