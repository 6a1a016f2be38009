import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutSize } from "@/hooks/ui/useLayoutSize";

const MIN_HEIGHT = 200;

interface FittedFrameProps {
  aspectRatio: number;
  children: ReactNode;
}

/** Takes the free height of its column, and centers the largest box of `aspectRatio` in it. */
export function FittedFrame({ aspectRatio, children }: FittedFrameProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();

  return (
    <View onLayout={onLayout} style={styles.container}>
      <View style={[styles.box, { aspectRatio, width: Math.min(width, height * aspectRatio) }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: "center" },
  // Absolute, so that its size does not feed back into the container's measured size.
  box: { position: "absolute", top: 0 },
});
