import { fireEvent, screen } from "@testing-library/react-native";
import { escapeRegExp } from "es-toolkit";

type Element = ReturnType<typeof screen.getByRole>;

export async function pressButton(name: string | RegExp): Promise<void> {
  const options = { name, disabled: false, busy: false };
  await screen.findByRole("button", options);
  // The app can render before `findByRole` resolves, and `fireEvent` ignores an unmounted element.
  fireEvent.press(screen.getByRole("button", options));
}

export function findSpotRow(label = "Left shoulder mole"): Promise<Element> {
  return screen.findByRole("button", { name: new RegExp(`^${escapeRegExp(label)}, `) });
}

/** Opens Spot detail from the Spots tab. */
export async function openSpot(label?: string): Promise<void> {
  fireEvent.press(await findSpotRow(label));
  await screen.findByRole("button", { name: "More actions" });
}

export async function chooseMenuAction(label: string): Promise<void> {
  await pressButton("More actions");
  await pressButton(label);
}

/** The photo rows of the timeline, newest first. */
export function getTimelinePhotos(): Element[] {
  return screen.queryAllByRole("button", { name: /^Photo of / });
}

/** Opens Photo detail from Spot detail. Index 0 is the newest photo. */
export async function openTimelinePhoto(index: number): Promise<void> {
  fireEvent.press(getTimelinePhotos()[index]);
  await screen.findByRole("button", { name: /^Date taken, / });
}
