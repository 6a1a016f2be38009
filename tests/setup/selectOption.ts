import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { escapeRegExp } from "es-toolkit";
import { Children, type ReactElement } from "react";
import { Platform } from "react-native";

/** Chooses an option of a `SelectField`: a wheel in a sheet on iOS, and a dropdown on Android. */
export function selectOption(fieldLabel: string, optionLabel: string): void {
  const isWheel = Platform.OS === "ios";
  if (isWheel) {
    const name = new RegExp(`^${escapeRegExp(fieldLabel)}, `);
    fireEvent.press(screen.getByRole("button", { name }));
  }

  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => props.accessibilityLabel === fieldLabel);
  if (picker === undefined) throw new Error(`no picker has accessibilityLabel=${fieldLabel}`);
  const items = Children.toArray(picker.props.children) as ReactElement<Record<string, unknown>>[];
  const index = items.findIndex(({ props }) => props.label === optionLabel);
  if (index === -1) throw new Error(`picker ${fieldLabel} has no item with label=${optionLabel}`);
  fireEvent(picker, "valueChange", items[index].props.value, index);

  if (isWheel)
    fireEvent.press(within(screen.getByTestId("sheet")).getByRole("button", { name: "Done" }));
}
