import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import type { TestServices } from "./createTestServices";
import { renderApp } from "./renderApp";
import { pressButton } from "./spotSteps";

export async function openSettingsRow(name: string | RegExp) {
  fireEvent.press(await screen.findByLabelText("Settings"));
  await pressButton(name);
}

export async function confirmRecoveryKey() {
  fireEvent.press(await screen.findByRole("checkbox", { name: "I saved my recovery key" }));
  await pressButton("Continue");
}

/** Launches the app and stops at "Create backup". */
export async function openBackupScreen(services: TestServices) {
  renderApp(services);
  await openSettingsRow(/^Back up, /);
  await confirmRecoveryKey();
}

export async function chooseBackupFile({ documentPicker }: TestServices, bytes: Uint8Array) {
  documentPicker.queueFile(bytes);
  await pressButton("Choose backup file");
}

export async function submitRecoveryKey(text: string) {
  await userEvent.paste(await screen.findByLabelText("Recovery key"), text);
  await pressButton("Continue");
}

/** Enters the key, and confirms the preview. */
export async function restoreWithKey(text: string) {
  await submitRecoveryKey(text);
  await pressButton("Restore");
}
