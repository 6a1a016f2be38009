import { Gesture, type ComposedGesture, type TapGesture } from "react-native-gesture-handler";
import { clamp, withTiming } from "react-native-reanimated";

import { useZoomScale, type Zoom } from "./useZoom";

const DOUBLE_TAP_SCALE = 2.5;
/** Two taps that are further apart in screen points or in time are single taps. */
const DOUBLE_TAP_LIMITS = { distance: 24, delayMs: 250 };

/** Keeps the scaled content covering the view. */
function clampTranslation(translation: number, scale: number): number {
  "worklet";
  const limit = (scale - 1) / 2;
  return clamp(translation, -limit, limit);
}

/** Sets the scale and keeps the focal point, given as fractions from the view's center, fixed. */
export function setZoomScale(
  zoom: Zoom,
  scale: number,
  { focalX, focalY, isAnimated }: { focalX: number; focalY: number; isAnimated: boolean },
): void {
  "worklet";
  const ratio = scale / zoom.scale.get();
  const x = clampTranslation(focalX - (focalX - zoom.translateX.get()) * ratio, scale);
  const y = clampTranslation(focalY - (focalY - zoom.translateY.get()) * ratio, scale);
  zoom.scale.set(isAnimated ? withTiming(scale) : scale);
  zoom.translateX.set(isAnimated ? withTiming(x) : x);
  zoom.translateY.set(isAnimated ? withTiming(y) : y);
}

interface ZoomGestureOptions {
  zoom: Zoom;
  width: number;
  height: number;
  maxScale: number;
  /** Activates once no second tap has followed. */
  singleTap?: TapGesture;
}

export function useZoomGesture({
  zoom,
  width,
  height,
  maxScale,
  singleTap,
}: ZoomGestureOptions): ComposedGesture {
  const isZoomed = useZoomScale(zoom) > 1;

  const pinch = Gesture.Pinch().onChange((event) => {
    setZoomScale(zoom, clamp(zoom.scale.get() * event.scaleChange, 1, maxScale), {
      focalX: event.focalX / width - 0.5,
      focalY: event.focalY / height - 0.5,
      isAnimated: false,
    });
  });

  // Disabled at scale 1, so that a drag scrolls the enclosing screen.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange((event) => {
      const scale = zoom.scale.get();
      zoom.translateX.set(clampTranslation(zoom.translateX.get() + event.changeX / width, scale));
      zoom.translateY.set(clampTranslation(zoom.translateY.get() + event.changeY / height, scale));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_LIMITS.distance)
    .maxDelay(DOUBLE_TAP_LIMITS.delayMs)
    .onStart((event) => {
      setZoomScale(zoom, zoom.scale.get() > 1 ? 1 : Math.min(DOUBLE_TAP_SCALE, maxScale), {
        focalX: event.x / width - 0.5,
        focalY: event.y / height - 0.5,
        isAnimated: true,
      });
    });

  const taps = singleTap ? Gesture.Exclusive(doubleTap, singleTap) : doubleTap;
  return Gesture.Race(taps, Gesture.Simultaneous(pinch, pan));
}
