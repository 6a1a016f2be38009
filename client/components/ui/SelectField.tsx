import type { ReactElement } from "react";
import { Platform } from "react-native";

import { SelectFieldDropdown } from "./SelectFieldDropdown";
import type { SelectFieldProps } from "./selectFieldProps";
import { SelectFieldWheel } from "./SelectFieldWheel";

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
