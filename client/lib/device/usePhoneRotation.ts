import type { CameraOrientation } from "expo-camera";
import { useRef } from "react";
import { Platform } from "react-native";
import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
  useSharedValue,
} from "react-native-reanimated";

import type { ImageSize } from "./imageRendering";

/** Counterclockwise from portrait, as the user sees the screen. */
export type PhoneRotation = 0 | 90 | 180 | 270;

/** Gravity in the screen's plane: x points right and y points up. */
export interface Tilt {
  x: number;
  y: number;
}

const SENSOR_INTERVAL_MS = 100;
/** Android's OrientationEventListener keeps its last value while |z| exceeds the tilt this much. */
const FLAT_RATIO = 2;

const IOS_ROTATIONS: Record<CameraOrientation, PhoneRotation> = {
  portrait: 0,
  landscapeLeft: 90,
  portraitUpsideDown: 180,
  landscapeRight: 270,
};

/** The picture's shape gives the axis exactly, so gravity only has to give its sign. */
export function getAndroidRotation(picture: ImageSize, tilt: Tilt): PhoneRotation {
  if (picture.width > picture.height) return tilt.x > 0 ? 270 : 90;
  return tilt.y > 0 ? 180 : 0;
}

interface PhoneRotationTracker {
  /** For the `onResponsiveOrientationChanged` event, which only iOS sends. */
  setOrientation: (event: { orientation: CameraOrientation }) => void;
  /** The rotation for which expo-camera turned `picture` upright. */
  getRotation: (picture: ImageSize) => PhoneRotation;
}

/** expo-camera turns each picture with the phone, although the preview is locked to portrait. */
export function usePhoneRotation(): PhoneRotationTracker {
  const orientationRef = useRef<CameraOrientation>("portrait");
  const { sensor: gravity } = useAnimatedSensor(SensorType.GRAVITY, {
    interval: SENSOR_INTERVAL_MS,
  });
  const lastTilt = useSharedValue<Tilt>({ x: 0, y: -1 });

  useAnimatedReaction(
    () => gravity.get(),
    ({ x, y, z }) => {
      if (FLAT_RATIO * Math.hypot(x, y) > Math.abs(z)) lastTilt.set({ x, y });
    },
  );

  return {
    setOrientation: ({ orientation }) => {
      orientationRef.current = orientation;
    },
    getRotation: (picture) =>
      Platform.OS === "android"
        ? getAndroidRotation(picture, lastTilt.get())
        : IOS_ROTATIONS[orientationRef.current],
  };
}
