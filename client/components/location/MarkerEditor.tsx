import { clamp } from "es-toolkit";
import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { getMoveActionProps } from "@/components/zoom/moveActions";
import { TapZoomArea } from "@/components/zoom/TapZoomArea";
import { ZoomAnchor } from "@/components/zoom/ZoomAnchor";
import { LOCATION_PHOTO_TEXT } from "@/constants/text/locationPhoto";
import { RADII, SIZES } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import { useZoom } from "@/hooks/zoom/useZoom";
import type { Point } from "@/types/geometry";

import { LocationMarker } from "./LocationMarker";

const MARKER_SIZE = SIZES.touchTarget;
const MIN_HEIGHT = 220;
const PHOTO_CENTER: Point = [0.5, 0.5];

interface MarkerEditorProps {
  source: ImageProps["source"];
  aspectRatio: number;
  marker: Point | null;
  onChange: (marker: Point) => void;
  onLoadError?: () => void;
}

/** Fits the photo into the free space. A tap places the marker. */
export function MarkerEditor({
  source,
  aspectRatio,
  marker,
  onChange,
  onLoadError,
}: MarkerEditorProps): ReactElement {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const container = useLayoutSize();
  const width = Math.min(container.width, container.height * aspectRatio);
  const height = width / aspectRatio;
  const frame = { width, height };
  const zoom = useZoom();
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom.translateX.get() * width },
      { translateY: zoom.translateY.get() * height },
      { scale: zoom.scale.get() },
    ],
  }));

  function placeMarker([x, y]: Point): void {
    playSelection();
    onChange([clamp(x, 0, 1), clamp(y, 0, 1)]);
  }

  return (
    <View onLayout={container.onLayout} style={styles.container}>
      {width > 0 && (
        <View style={[styles.frame, frame, { backgroundColor: colors.surfaceRaised }]}>
          <TapZoomArea testID="marker-editor" zoom={zoom} frame={frame} onTap={placeMarker}>
            <Animated.View
              accessible
              role="img"
              aria-label={
                marker ? LOCATION_PHOTO_TEXT.imageLabel : LOCATION_PHOTO_TEXT.unmarkedImageLabel
              }
              {...getMoveActionProps(marker ?? PHOTO_CENTER, placeMarker)}
              style={[StyleSheet.absoluteFill, zoomStyle]}
            >
              <Image
                testID="marker-editor-photo"
                source={source}
                // A disk cache would outlive a deleted photo.
                cachePolicy="memory"
                allowDownscaling={false}
                accessibilityLabel=""
                accessibilityIgnoresInvertColors
                onError={onLoadError}
                style={styles.image}
              />
            </Animated.View>
            {marker && (
              <ZoomAnchor zoom={zoom} frame={frame} point={marker} size={MARKER_SIZE}>
                <LocationMarker size={MARKER_SIZE} />
              </ZoomAnchor>
            )}
          </TapZoomArea>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_HEIGHT, alignItems: "center", justifyContent: "center" },
  // Absolute, so that its size does not feed back into the container's measured size.
  frame: { position: "absolute", borderRadius: RADII.row, overflow: "hidden" },
  image: { position: "absolute", inset: 0, pointerEvents: "none" },
});
