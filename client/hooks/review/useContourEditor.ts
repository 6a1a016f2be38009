import { useState } from "react";
import type { ComposedGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { scalePoint, translatePoint } from "@/lib/geometry/points";
import { getCentroid } from "@/lib/geometry/polygon";
import { clampPoint, getViewportLimits } from "@/lib/rules/review/crop";
import { getCropCorrection } from "@/lib/rules/review/photoEdits";
import { convertToShotOffset, convertToShotPoint } from "@/lib/rules/review/shotCoordinates";
import type { ContourCorrection, Measurement } from "@/types/analysis";
import type { Point } from "@/types/geometry";
import type { PhotoEdits } from "@/types/photoEdits";

import { type DraftTarget, useMeasuredDraft } from "./queries";
import { useEditorGesture } from "./useEditorGesture";
import { useViewport, type Viewport } from "./useViewport";

/** The distance of one button press, in viewport widths. */
const TAP_STEP = 0.08;
const TRACE_STEP = 0.01;

export interface ContourEditorState {
  viewport: Viewport;
  gesture: ComposedGesture;
  correction: ContourCorrection | null;
  /** Null while `correction` is being measured, and after an error. */
  measurement: Measurement | null;
  error: Error | null;
  /** In shot coordinates: the measured contour, or the trace until that is known. */
  contour: Point[];
  /** The trace in progress. */
  stroke: SharedValue<Point[]>;
  retryMeasurement: () => void;
  moveCorrection: (direction: Point) => void;
  /** Makes the scaled contour a trace. */
  resizeContour: (factor: number) => void;
  clearCorrection: () => void;
}

export function useContourEditor(target: DraftTarget, edits: PhotoEdits): ContourEditorState {
  const { crop } = edits;
  const [correction, setCorrection] = useState(getCropCorrection(edits) && edits.correction);
  const query = useMeasuredDraft(target, { ...edits, correction });
  const limits = getViewportLimits(crop.center, [crop.fraction, crop.fraction]);
  const viewport = useViewport(crop, limits);
  const stroke = useSharedValue<Point[]>([]);

  const measurement = query.data?.analysis.measurement ?? null;
  const trace = correction?.kind === "trace" ? correction.contour : null;
  const contour =
    measurement?.contour.map((point) => convertToShotPoint(point, crop)) ?? trace ?? [];

  function selectPoint(point: Point): void {
    setCorrection({ kind: "tap", seedPoint: clampPoint(point, limits, 0) });
  }

  function setTrace(points: Point[]): void {
    setCorrection({ kind: "trace", contour: points.map((point) => clampPoint(point, limits, 0)) });
    stroke.set([]);
  }

  function startDrag(point: Point): boolean {
    "worklet";
    stroke.set([point]);
    return true;
  }

  function moveDrag(point: Point): void {
    "worklet";
    stroke.set([...stroke.get(), point]);
  }

  function endDrag(isCompleted: boolean): void {
    "worklet";
    if (isCompleted) scheduleOnRN(setTrace, stroke.get());
    else stroke.set([]);
  }

  function moveCorrection([x, y]: Point): void {
    const step = trace === null ? TAP_STEP : TRACE_STEP;
    const offset = convertToShotOffset([x * step, y * step], viewport.crop.get());
    if (trace !== null) return setTrace(trace.map((point) => translatePoint(point, offset)));
    const origin = correction?.kind === "tap" ? correction.seedPoint : crop.center;
    selectPoint(translatePoint(origin, offset));
  }

  function resizeContour(factor: number): void {
    const center = getCentroid(contour);
    setTrace((trace ?? contour).map((point) => scalePoint(point, center, factor)));
  }

  const gesture = useEditorGesture(viewport, {
    onTap: selectPoint,
    drag: { startDrag, moveDrag, endDrag },
  });

  return {
    viewport,
    gesture,
    correction,
    measurement,
    error: query.error,
    contour,
    stroke,
    retryMeasurement: () => void query.refetch(),
    moveCorrection,
    resizeContour,
    clearCorrection: () => setCorrection(null),
  };
}
