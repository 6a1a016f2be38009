import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { DateTimePickerProps } from "@/types/services";

import { DateTimePicker } from "./DateTimePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
}));

const VALUE = new Date(2027, 2, 1);
const MAXIMUM_DATE = new Date(2027, 2, 10);

function buildProps(): DateTimePickerProps {
  return {
    mode: "date",
    value: VALUE,
    maximumDate: MAXIMUM_DATE,
    accessibilityLabel: "Date taken",
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
}

function getNativeProps() {
  return screen.UNSAFE_getByType(NativeDateTimePicker).props;
}

it("shows a wheel on iOS and the default dialog on Android", () => {
  render(<DateTimePicker {...buildProps()} />);

  expect(getNativeProps()).toMatchObject({
    mode: "date",
    value: VALUE,
    maximumDate: MAXIMUM_DATE,
    display: Platform.select({ ios: "spinner", android: "default" }),
  });
});

it("passes the selected date to the latest onChange", () => {
  const latestProps = buildProps();
  render(<DateTimePicker {...buildProps()} />);
  screen.rerender(<DateTimePicker {...latestProps} />);

  getNativeProps().onValueChange({}, MAXIMUM_DATE);

  expect(latestProps.onChange).toHaveBeenCalledWith(MAXIMUM_DATE);
});

it.each(["onDismiss", "onError"])("calls onDismiss for the native %s", (propName) => {
  const props = buildProps();
  render(<DateTimePicker {...props} />);

  getNativeProps()[propName]();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it("passes a new value to the iOS wheel but not to the open Android dialog", () => {
  render(<DateTimePicker {...buildProps()} />);

  screen.rerender(<DateTimePicker {...buildProps()} value={MAXIMUM_DATE} />);

  expect(getNativeProps().value).toBe(Platform.select({ ios: MAXIMUM_DATE, android: VALUE }));
});

it.each(["onValueChange", "onDismiss"])("keeps the identity of %s across renders", (propName) => {
  render(<DateTimePicker {...buildProps()} />);
  const initialCallback = getNativeProps()[propName];

  screen.rerender(<DateTimePicker {...buildProps()} />);

  expect(getNativeProps()[propName]).toBe(initialCallback);
});
