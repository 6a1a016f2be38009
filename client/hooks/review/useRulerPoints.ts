import { useState } from "react";
import type { ComposedGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { findNearestIndex, getPointDistance, translatePoint } from "@/lib/geometry/points";
import { clampPoint } from "@/lib/rules/review/crop";
import { convertToShotOffset, convertToShotPoint } from "@/lib/rules/review/shotCoordinates";
import type { Point } from "@/types/geometry";

import { useDraggableState } from "./useDraggableState";
import { useEditorGesture } from "./useEditorGesture";
import type { Viewport } from "./useViewport";

/** In viewport widths: the points that are placed without a tap, and one button press. */
const MANUAL_POINTS: Point[] = [
  [0.3, 0.5],
  [0.7, 0.5],
];
const MOVE_STEP = 0.01;

export interface RulerPointsState {
  gesture: ComposedGesture;
  /** Up to two. */
  points: Point[];
  livePoints: SharedValue<Point[]>;
  /** The point that `moveSelectedPoint` moves. */
  selectedIndex: number;
  setSelectedIndex: (index: number) => void;
  placePoints: () => void;
  moveSelectedPoint: (direction: Point) => void;
}

export function useRulerPoints(viewport: Viewport, initialPoints: Point[]): RulerPointsState {
  const { crop, limits } = viewport;
  const { value: points, liveValue, setValue, endDrag } = useDraggableState(initialPoints);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const grabbedIndex = useSharedValue(0);

  function translatePointAt(index: number, offset: Point): Point[] {
    "worklet";
    const movedPoints = [...liveValue.get()];
    movedPoints[index] = clampPoint(translatePoint(movedPoints[index], offset), limits, 0);
    return movedPoints;
  }

  /** Adds a point, or moves the nearer one when both exist. */
  function placePoint(point: Point): void {
    const index = points.length < 2 ? points.length : findNearestIndex(points, point);
    const nextPoints = [...points];
    nextPoints[index] = point;
    setValue(nextPoints);
    setSelectedIndex(index);
  }

  function startDrag(point: Point, touchRadius: number): boolean {
    "worklet";
    const index = findNearestIndex(liveValue.get(), point);
    if (index < 0 || getPointDistance(liveValue.get()[index], point) > touchRadius) return false;
    grabbedIndex.set(index);
    scheduleOnRN(setSelectedIndex, index);
    return true;
  }

  function moveDrag([x, y]: Point, [previousX, previousY]: Point): void {
    "worklet";
    liveValue.set(translatePointAt(grabbedIndex.get(), [x - previousX, y - previousY]));
  }

  function placePoints(): void {
    const shotPoints = MANUAL_POINTS.map((point) => convertToShotPoint(point, crop.get()));
    setValue(shotPoints.map((point) => clampPoint(point, limits, 0)));
  }

  function moveSelectedPoint([x, y]: Point): void {
    const offset = convertToShotOffset([x * MOVE_STEP, y * MOVE_STEP], crop.get());
    setValue(translatePointAt(selectedIndex, offset));
  }

  const gesture = useEditorGesture(viewport, {
    onTap: placePoint,
    drag: { startDrag, moveDrag, endDrag },
  });

  return {
    gesture,
    points,
    livePoints: liveValue,
    selectedIndex,
    setSelectedIndex,
    placePoints,
    moveSelectedPoint,
  };
}
