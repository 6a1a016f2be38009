import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { TapZoomArea } from "@/components/zoom/TapZoomArea";
import { convertToFramePoint } from "@/lib/rules/body/figureLayout";
import type { FrameSize, Point } from "@/types/geometry";

type Element = ReturnType<typeof screen.getByRole>;

export async function openBodyTab(): Promise<void> {
  fireEvent.press(await screen.findByLabelText("Body"));
  await screen.findByTestId("body-map");
}

export function findPin(spotNumber: number): Promise<Element> {
  return screen.findByRole("button", { name: new RegExp(`^Spot ${spotNumber}, `) });
}

/** Switches the topmost figure. */
export function selectBodyView(name: "Front" | "Back"): void {
  const tabs = screen.getAllByRole("tab", { name });
  fireEvent.press(tabs[tabs.length - 1]);
}

async function findFrame(testID: string): Promise<FrameSize> {
  await screen.findByTestId(testID);
  const area = screen.UNSAFE_getAllByType(TapZoomArea).find(({ props }) => props.testID === testID);
  return area?.props.frame;
}

/** Taps an unzoomed `TapZoomArea` at a point that is normalized to its frame. */
export async function tapArea(testID: string, [x, y]: Point): Promise<void> {
  const { width, height } = await findFrame(testID);
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testID), [
      { state: State.ACTIVE, x: x * width, y: y * height },
    ]);
  });
}

/** Taps an unzoomed figure at a pin `position`. */
export async function tapFigure(testID: "body-map" | "pin-editor", position: Point): Promise<void> {
  await tapArea(testID, convertToFramePoint(position, await findFrame(testID)));
}
