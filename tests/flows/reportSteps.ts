import { fireEvent, screen } from "@testing-library/react-native";
import { pressButton } from "@tests/setup/spotScreens";

export async function openReportsTab(): Promise<void> {
  fireEvent.press(await screen.findByLabelText("Reports"));
}

export async function openReportBuilder(): Promise<void> {
  await openReportsTab();
  await pressButton("New report");
  await screen.findByRole("button", { name: "Preview" });
}

/** Returns the HTML that the preview shows. */
export async function openReportPreview(): Promise<string> {
  await pressButton("Preview");
  return (await screen.findByTestId("html-preview")).props.html;
}

export async function toggleControl(role: "checkbox" | "switch", name: RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}
