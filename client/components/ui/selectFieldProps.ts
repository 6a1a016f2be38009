import type { FieldProps } from "./FieldLayout";

export interface SelectFieldProps<Value extends string | number> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  placeholder?: string;
  onChange: (value: Value) => void;
}
