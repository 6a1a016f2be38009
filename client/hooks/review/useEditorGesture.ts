import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SIZES } from "@/constants/theme";
import { clampPoint, panCrop, zoomCrop } from "@/lib/rules/review/crop";
import { convertToShotPoint } from "@/lib/rules/review/shotCoordinates";
import type { Point } from "@/types/geometry";

import type { Viewport } from "./useViewport";

/** In points. Below the threshold of a scroll view, so that a drag on the photo never scrolls. */
const DRAG_ACTIVATION_DISTANCE = 6;

/** Worklets that handle a one-finger drag. Every value is in shot coordinates. */
export interface DragHandlers {
  /** Returning false makes the drag pan the viewport. */
  startDrag: (point: Point, touchRadius: number) => boolean;
  moveDrag: (point: Point, previousPoint: Point) => void;
  /** `isCompleted` is false when a second finger or the system interrupted the drag. */
  endDrag: (isCompleted: boolean) => void;
}

interface EditorGestureOptions {
  onTap?: (point: Point) => void;
  drag?: DragHandlers;
}

/** Pinching and two-finger dragging always move the viewport. Only `onTap` leaves the UI thread. */
export function useEditorGesture(
  { crop, limits, cropSide, margin }: Viewport,
  { onTap, drag }: EditorGestureOptions = {},
): ComposedGesture {
  const lastPoint = useSharedValue<Point>([0, 0]);
  const isDragging = useSharedValue(false);

  function getCropPoint(x: number, y: number): Point {
    "worklet";
    return [(x - margin) / cropSide, (y - margin) / cropSide];
  }

  function getShotPoint({ x, y }: { x: number; y: number }): Point {
    "worklet";
    return clampPoint(convertToShotPoint(getCropPoint(x, y), crop.get()), limits, 0);
  }

  function stopDragging(isCompleted: boolean): void {
    "worklet";
    if (isDragging.get()) drag?.endDrag(isCompleted);
    isDragging.set(false);
  }

  const tap = Gesture.Tap()
    .withTestId("editor-tap")
    .enabled(onTap !== undefined)
    .onStart((event) => {
      "worklet";
      if (onTap) scheduleOnRN(onTap, getShotPoint(event));
    });

  const pan = Gesture.Pan()
    .withTestId("editor-pan")
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .averageTouches(true)
    .onBegin((event) => {
      "worklet";
      lastPoint.set(getShotPoint(event));
    })
    .onStart((event) => {
      "worklet";
      if (drag === undefined || event.numberOfPointers > 1) return;
      const touchRadius = (SIZES.touchTarget / 2 / cropSide) * crop.get().fraction;
      isDragging.set(drag.startDrag(lastPoint.get(), touchRadius));
    })
    .onChange((event) => {
      "worklet";
      if (event.numberOfPointers > 1) stopDragging(false);
      if (isDragging.get()) {
        const point = getShotPoint(event);
        drag?.moveDrag(point, lastPoint.get());
        lastPoint.set(point);
      } else {
        crop.set(panCrop(crop.get(), [event.changeX / cropSide, event.changeY / cropSide], limits));
      }
    })
    .onEnd((_event, isCompleted) => {
      "worklet";
      stopDragging(isCompleted);
    });

  const pinch = Gesture.Pinch()
    .withTestId("editor-pinch")
    .onChange((event) => {
      "worklet";
      const focalPoint = getCropPoint(event.focalX, event.focalY);
      crop.set(zoomCrop(crop.get(), event.scaleChange, focalPoint, limits));
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
