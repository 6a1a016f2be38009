export interface Clock {
  getNow(): Date;
}

/**
 * Open while mounted. On Android it is a system dialog, which calls exactly one of `onChange` and
 * `onDismiss`. Elsewhere it is an inline view, which calls `onChange` for every change.
 */
export interface DateTimePickerProps {
  mode: "date" | "time";
  value: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  onDismiss: () => void;
}
