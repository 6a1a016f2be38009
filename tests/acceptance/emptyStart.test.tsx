import { fireEvent, screen } from "@testing-library/react-native";
import { createTestServices } from "@tests/setup/createTestServices";
import { renderApp } from "@tests/setup/renderApp";

it("acceptance 1: a fresh install shows the empty state with an Add spot button", async () => {
  renderApp(createTestServices());

  fireEvent.press(await screen.findByRole("checkbox", { name: "I understand" }));
  fireEvent.press(screen.getByRole("button", { name: "Continue" }));

  expect(await screen.findByText("No spots yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add spot" })).toBeEnabled();
});
