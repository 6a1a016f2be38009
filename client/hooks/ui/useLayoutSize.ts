import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export interface LayoutSize {
  /** Both are 0 until the first layout. */
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutSize(): LayoutSize {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width, height });
  }

  return { ...size, onLayout: handleLayout };
}
