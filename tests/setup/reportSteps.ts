import { fireEvent, screen } from "@testing-library/react-native";

import { runTransaction } from "@/lib/database/connection";

import { cloneOldestSpot } from "./cloneSpot";
import type { TestServices } from "./createTestServices";
import { renderApp } from "./renderApp";
import { createOnboardedServices, seedSpot, type SpotSeed } from "./seedData";
import { pressButton } from "./spotSteps";

interface BuilderSetup {
  isPro?: boolean;
  spots?: SpotSeed[];
  /** Copies of the first spot. */
  copyCount?: number;
}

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

export async function toggleControl(
  role: "checkbox" | "radio" | "switch",
  name: RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function setUpBuilder({
  isPro = true,
  spots = [{ photos: [{}] }],
  copyCount = 0,
}: BuilderSetup = {}): Promise<TestServices> {
  const services = await createOnboardedServices({ isPro });
  for (const spot of spots) await seedSpot(services, spot);
  await runTransaction(services.database, (transaction) => cloneOldestSpot(transaction, copyCount));
  renderApp(services);
  await openReportBuilder();
  return services;
}
