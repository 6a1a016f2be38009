import type { LayoutChangeEvent } from "react-native";

import { SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { type LayoutSize, useLayoutSize } from "@/hooks/ui/useLayoutSize";
import type { FrameSize } from "@/types/geometry";

/** The cluster picker and the spot row below the map. */
const RESERVED_HEIGHT = 152;
const MIN_MAP_HEIGHT = 248;

export interface MapFrame {
  /** Null until the first layout. */
  mapFrame: FrameSize | null;
  /** For a view that fills the Body tab below its segmented control. */
  onLayout: LayoutSize["onLayout"];
}

/** Sizes the map so that a selected spot's row is visible without scrolling. */
export function useMapFrame(): MapFrame {
  const { width, height, onLayout } = useLayoutSize();
  const mapHeight = Math.max(height - useBottomInset() - RESERVED_HEIGHT, MIN_MAP_HEIGHT);
  const mapFrame = width > 0 ? { width: width - 2 * SPACING.gutter, height: mapHeight } : null;

  // A covered screen can report an empty layout, which would unmount the map and its selection.
  function handleLayout(event: LayoutChangeEvent): void {
    if (event.nativeEvent.layout.width > 0) onLayout(event);
  }

  return { mapFrame, onLayout: handleLayout };
}
