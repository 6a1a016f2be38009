import type { LayoutChangeEvent } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import type { CropLimits } from "@/lib/rules/review/crop";
import type { Crop } from "@/types/photoEdits";

/** The part of the shot that an editor's square frame shows. */
export interface Viewport {
  crop: SharedValue<Crop>;
  limits: CropLimits;
  /** The displayed side of `crop`, and the margin between it and the frame, in points. */
  cropSide: number;
  margin: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useViewport(initialCrop: Crop, limits: CropLimits, margin: number = 0): Viewport {
  const crop = useSharedValue(initialCrop);
  const { width, onLayout } = useLayoutSize();
  return { crop, limits, cropSide: Math.max(1, width - 2 * margin), margin, onLayout };
}
