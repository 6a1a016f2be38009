import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type ComposedGesture, GestureDetector } from "react-native-gesture-handler";

import { RADII } from "@/constants/theme";
import type { Viewport } from "@/hooks/review/useViewport";
import { useDoubleTapGuard } from "@/hooks/ui/useDoubleTapGuard";
import { useTheme } from "@/hooks/ui/useTheme";
import type { LoadedImage } from "@/types/services";

import { ShotImage } from "../ShotImage";

interface EditorFrameProps {
  shot: LoadedImage;
  /** The accessibility label of the photo. */
  label: string;
  viewport: Viewport;
  gesture: ComposedGesture;
  /** Overlays, which must ignore touches. */
  children: ReactNode;
}

export function EditorFrame({
  shot,
  label,
  viewport: { crop, cropSide, onLayout },
  gesture,
  children,
}: EditorFrameProps): ReactElement {
  const { colors } = useTheme();
  const { pointerEvents } = useDoubleTapGuard();

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="editor-frame"
        collapsable={false}
        onLayout={onLayout}
        style={[styles.frame, { backgroundColor: colors.cameraBackground, pointerEvents }]}
      >
        <ShotImage shot={shot} crop={crop} cropSide={cropSide} label={label} />
        {children}
      </View>
    </GestureDetector>
  );
}

// A card's radius would hide a coin or a ruler in a corner of the shot.
const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: RADII.thumbnail, overflow: "hidden" },
});
