import { Picker } from "@react-native-picker/picker";
import { render, screen } from "@testing-library/react-native";
import { Children } from "react";

import { SelectFieldDropdown } from "./SelectFieldDropdown";

const OPTIONS = [
  { value: "cent", label: "1 cent" },
  { value: "dime", label: "10 cents" },
];

function renderItems(value) {
  render(
    <SelectFieldDropdown
      label="Coin"
      placeholder="Choose"
      options={OPTIONS}
      value={value}
      onChange={jest.fn()}
    />,
  );
  return Children.toArray(screen.UNSAFE_getByType(Picker).props.children).map(({ props }) => props);
}

it.each([null, "cent"])("keeps the index of each item when value is %s", (value) => {
  expect(renderItems(value).map(({ label }) => label)).toEqual(["Choose", "1 cent", "10 cents"]);
});

it("disables the placeholder once value is set", () => {
  expect(renderItems("cent")[0].enabled).toBe(false);
});
