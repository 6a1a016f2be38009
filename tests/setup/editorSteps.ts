import { act, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import {
  State,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import type { Point } from "@/types/geometry";

import { waitForMeasurement } from "./reviewSteps";
import { pressButton } from "./spotSteps";

/** The layout that mockNativeModules.ts gives every view. */
const FRAME_SIDE = 358;

/** Opens an editor of Review by the label of its button. */
export async function openEditor(label: string): Promise<void> {
  await pressButton(label);
  await screen.findByTestId("editor-frame");
}

export async function applyEditor(): Promise<void> {
  await pressButton("Done");
  await waitForMeasurement();
}

/** Points are in the editor's frame, which spans 0 to 1. */
export async function tapFrame([x, y]: Point): Promise<void> {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  const events = states.map((state) => ({ state, x: x * FRAME_SIDE, y: y * FRAME_SIDE }));
  await act(async () => {
    fireGestureHandler<TapGesture>(getByGestureTestId("editor-tap"), events);
  });
}

/** `pointerCounts` gives the number of fingers at each point, and defaults to one. */
export async function dragInFrame(points: Point[], pointerCounts: number[] = []): Promise<void> {
  const [startX, startY] = points[0];
  const events = points.map(([x, y], index) => ({
    state: State.ACTIVE,
    numberOfPointers: pointerCounts[index] ?? 1,
    x: x * FRAME_SIDE,
    y: y * FRAME_SIDE,
    translationX: (x - startX) * FRAME_SIDE,
    translationY: (y - startY) * FRAME_SIDE,
  }));
  await act(async () => {
    fireGestureHandler<PanGesture>(getByGestureTestId("editor-pan"), [
      { ...events[0], state: State.BEGAN },
      ...events,
    ]);
  });
}

export function getCirclePoints([x, y]: Point, radius: number): Point[] {
  const angles = range(33).map((index) => (index / 32) * 2 * Math.PI);
  return angles.map((angle) => [x + radius * Math.cos(angle), y + radius * Math.sin(angle)]);
}

/** Pinches about the frame's center. */
export async function pinchFrame(scale: number): Promise<void> {
  const event = { state: State.ACTIVE, focalX: FRAME_SIDE / 2, focalY: FRAME_SIDE / 2 };
  await act(async () => {
    fireGestureHandler<PinchGesture>(getByGestureTestId("editor-pinch"), [
      { ...event, scale: 1 },
      { ...event, scale },
    ]);
  });
}
