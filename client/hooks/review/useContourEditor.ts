import { useState } from "react";
import type { ComposedGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useLastDefined } from "@/hooks/ui/useLastDefined";
import { REPEAT_TAP_DISTANCE } from "@/lib/analysis/contour/tapCandidates";
import { getTraceErrorCode, type TraceErrorCode } from "@/lib/analysis/contour/traceError";
import { getPointDistance, scalePoint, translatePoint } from "@/lib/geometry/points";
import { getCentroid } from "@/lib/geometry/polygon";
import { clampPoint, getViewportLimits } from "@/lib/rules/review/crop";
import { getCropCorrection } from "@/lib/rules/review/photoEdits";
import {
  convertToCropPoint,
  convertToShotOffset,
  convertToShotPoint,
} from "@/lib/rules/review/shotCoordinates";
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
  /** Why the last tap or trace left the outline as it was. */
  rejection: TraceErrorCode | "noCandidate" | null;
  error: Error | null;
  /** In shot coordinates: the measured contour, or the trace until that is known. */
  contour: Point[];
  /** The trace in progress. */
  stroke: SharedValue<Point[]>;
  retryMeasurement: () => void;
  /** Like one more tap on the outlined spot. */
  selectNextCandidate: () => void;
  moveCorrection: (direction: Point) => void;
  /** Makes the scaled contour a trace. */
  resizeContour: (factor: number) => void;
  clearCorrection: () => void;
}

export function useContourEditor(target: DraftTarget, edits: PhotoEdits): ContourEditorState {
  const { crop } = edits;
  const [attempt, setAttempt] = useState(getCropCorrection(edits) && edits.correction);
  const [traceErrorCode, setTraceErrorCode] = useState<TraceErrorCode | null>(null);
  const query = useMeasuredDraft(target, { ...edits, correction: attempt });
  const limits = getViewportLimits(crop.center, [crop.fraction, crop.fraction]);
  const viewport = useViewport(crop, limits);
  const stroke = useSharedValue<Point[]>([]);

  const isTapEmpty =
    attempt?.kind === "tap" && query.data?.analysis.measurement.contour.length === 0;
  const lastAccepted = useLastDefined(isTapEmpty ? undefined : query.data);
  const draft = isTapEmpty ? (lastAccepted ?? query.data) : query.data;
  const correction = draft ? draft.edits.correction : attempt;
  const measurement = draft?.analysis.measurement ?? null;
  const trace = correction?.kind === "trace" ? correction.contour : null;
  const contour =
    measurement?.contour.map((point) => convertToShotPoint(point, crop)) ?? trace ?? [];

  function setCorrection(nextCorrection: ContourCorrection | null): void {
    setTraceErrorCode(null);
    setAttempt(nextCorrection);
  }

  /** A repeated tap selects the next candidate, and the first again after the last. */
  function selectCandidate(point: Point): void {
    const seedPoint = clampPoint(point, limits, 0);
    const isRepeated =
      attempt?.kind === "tap" &&
      !isTapEmpty &&
      getPointDistance(seedPoint, attempt.seedPoint) <
        REPEAT_TAP_DISTANCE * viewport.crop.get().fraction;
    setCorrection(
      isRepeated
        ? {
            kind: "tap",
            seedPoint: attempt.seedPoint,
            candidateIndex: (attempt.candidateIndex ?? -1) + 1,
          }
        : { kind: "tap", seedPoint, candidateIndex: 0 },
    );
  }

  function setTrace(points: Point[]): void {
    const path = points.map((point) => clampPoint(point, limits, 0));
    const errorCode = getTraceErrorCode(path.map((point) => convertToCropPoint(point, crop)));
    if (errorCode === null) setCorrection({ kind: "trace", contour: path });
    else setTraceErrorCode(errorCode);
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
    const origin = attempt?.kind === "tap" ? attempt.seedPoint : crop.center;
    setCorrection({
      kind: "tap",
      seedPoint: clampPoint(translatePoint(origin, offset), limits, 0),
    });
  }

  function selectNextCandidate(): void {
    if (attempt?.kind === "tap") selectCandidate(attempt.seedPoint);
    else selectCandidate(contour.length > 0 ? getCentroid(contour) : crop.center);
  }

  function resizeContour(factor: number): void {
    const center = getCentroid(contour);
    setTrace((trace ?? contour).map((point) => scalePoint(point, center, factor)));
  }

  const gesture = useEditorGesture(viewport, {
    onTap: selectCandidate,
    drag: { startDrag, moveDrag, endDrag },
  });

  return {
    viewport,
    gesture,
    correction,
    measurement,
    rejection: traceErrorCode ?? (isTapEmpty ? "noCandidate" : null),
    error: query.error,
    contour,
    stroke,
    retryMeasurement: () => void query.refetch(),
    selectNextCandidate,
    moveCorrection,
    resizeContour,
    clearCorrection: () => setCorrection(null),
  };
}
