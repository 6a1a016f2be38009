import { render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { enqueueWrite } from "@/lib/operations/writeQueue";

import type { TestServices } from "./createTestServices";
import { addFakeViews } from "./fakeViews";

export function renderApp(services: TestServices): void {
  render(<App services={addFakeViews(services)} />);
}

/** Resolves when every writing operation that has started so far has finished. */
export function waitForWrites(): Promise<void> {
  return enqueueWrite(() => Promise.resolve());
}

/** Closes the app and opens it again over the same database, files and fakes. */
export async function relaunchApp(services: TestServices): Promise<void> {
  screen.unmount();
  await waitForWrites();
  renderApp(services);
}
