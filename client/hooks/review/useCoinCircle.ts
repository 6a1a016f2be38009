import type { ComposedGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { getPointDistance, translatePoint } from "@/lib/geometry/points";
import { clampPoint } from "@/lib/rules/review/crop";
import { getGrabbedCirclePart, resizeCoinCircle } from "@/lib/rules/review/scaleMarks";
import { convertToShotOffset } from "@/lib/rules/review/shotCoordinates";
import type { Circle, Point } from "@/types/geometry";
import type { LoadedImage } from "@/types/services";

import { useFindCoin } from "./queries";
import { useDraggableState } from "./useDraggableState";
import { useEditorGesture } from "./useEditorGesture";
import type { Viewport } from "./useViewport";

/** In viewport widths: the radius of a circle that is placed by hand, and one button press. */
const MANUAL_RADIUS = 0.15;
const MOVE_STEP = 0.01;

export interface CoinCircleState {
  gesture: ComposedGesture;
  circle: Circle | null;
  liveCircle: SharedValue<Circle | null>;
  isFinding: boolean;
  /** The last tap found no edge, so the circle is only a starting point. */
  isNotFound: boolean;
  error: Error | null;
  retryFinding: () => void;
  placeCircle: () => void;
  moveCircle: (direction: Point) => void;
  resizeCircle: (factor: number) => void;
}

export function useCoinCircle(
  shot: LoadedImage,
  viewport: Viewport,
  initialCircle: Circle | null,
): CoinCircleState {
  const { crop, limits } = viewport;
  const { value: circle, liveValue, setValue, endDrag } = useDraggableState(initialCircle);
  const grabbedPart = useSharedValue<"center" | "edge" | null>(null);
  const findCoin = useFindCoin(shot);

  function createManualCircle(center: Point): Circle {
    return { center, radius: circle?.radius ?? MANUAL_RADIUS * crop.get().fraction };
  }

  function fitCircle(point: Point): void {
    findCoin.mutate(point, {
      onSettled: (fittedCircle) => setValue(fittedCircle ?? createManualCircle(point)),
    });
  }

  function translateCircle({ center, radius }: Circle, offset: Point): Circle {
    "worklet";
    return { center: clampPoint(translatePoint(center, offset), limits, 0), radius };
  }

  function startDrag(point: Point, touchRadius: number): boolean {
    "worklet";
    const current = liveValue.get();
    grabbedPart.set(current && getGrabbedCirclePart(current, point, touchRadius));
    return grabbedPart.get() !== null;
  }

  function moveDrag(point: Point, previous: Point): void {
    "worklet";
    const current = liveValue.get();
    if (current === null) return;
    if (grabbedPart.get() === "center") {
      liveValue.set(translateCircle(current, [point[0] - previous[0], point[1] - previous[1]]));
      return;
    }
    const radiusChange =
      getPointDistance(point, current.center) - getPointDistance(previous, current.center);
    liveValue.set(resizeCoinCircle(current, current.radius + radiusChange));
  }

  function moveCircle([x, y]: Point): void {
    const offset = convertToShotOffset([x * MOVE_STEP, y * MOVE_STEP], crop.get());
    setValue(circle && translateCircle(circle, offset));
  }

  const gesture = useEditorGesture(viewport, {
    onTap: fitCircle,
    drag: { startDrag, moveDrag, endDrag },
  });

  return {
    gesture,
    circle,
    liveCircle: liveValue,
    isFinding: findCoin.isPending,
    isNotFound: findCoin.data === null,
    error: findCoin.error,
    retryFinding: () => findCoin.variables && fitCircle(findCoin.variables),
    placeCircle: () => setValue(createManualCircle(crop.get().center)),
    moveCircle,
    resizeCircle: (factor) => setValue(circle && resizeCoinCircle(circle, circle.radius * factor)),
  };
}
