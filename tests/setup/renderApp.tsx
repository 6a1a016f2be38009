import { render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { enqueueWrite } from "@/lib/operations/storage/writeQueue";

import type { TestServices } from "./createTestServices";
import { addFakeViews } from "./fakeViews";
import { createOnboardedServices, seedSpot, type SpotSeed } from "./seedData";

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

/** Starts the app with one spot. `prepareData` runs before the first render. */
export async function launchWithSpot(
  seed: SpotSeed,
  prepareData?: (context: {
    services: TestServices;
    spotId: string;
    photoIds: string[];
  }) => Promise<unknown>,
) {
  const services = await createOnboardedServices({ isPro: true });
  const context = { services, ...(await seedSpot(services, seed)) };
  await prepareData?.(context);
  renderApp(services);
  return context;
}
