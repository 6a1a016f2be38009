import { minBy } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { IconButton } from "@/components/ui/IconButton";
import { TapZoomArea } from "@/components/zoom/TapZoomArea";
import { ZoomAnchor } from "@/components/zoom/ZoomAnchor";
import { formatDate } from "@/constants/text/formats";
import { MARK_SEARCH_TEXT } from "@/constants/text/marks";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import { useZoom } from "@/hooks/zoom/useZoom";
import type { FrameSize, PixelRect, Point } from "@/types/geometry";
import type { ZonePhoto } from "@/types/zone";

import { MarkerRing } from "./MarkerRing";
import { ZoneImage } from "./ZoneImage";

const MARKER_SIZE = 28;
const SHADING_OPACITY = 0.8;

export interface CanvasMarker {
  id: string;
  point: Point;
  kind: "spot" | "mark";
  badge?: string;
}

export interface CanvasTap {
  point: Point;
  zoomScale: number;
  /** The marker under the finger. */
  marker: CanvasMarker | undefined;
}

interface ZoneCanvasProps {
  photo: ZonePhoto;
  label: string;
  /** The photo's largest height, as a fraction of the window's. */
  heightFraction: number;
  markers: CanvasMarker[];
  shadedRects?: PixelRect[];
  accessibilityProps?: AccessibilityProps;
  onTap?: (tap: CanvasTap) => void;
}

/** A zoomable zone photo with markers of a constant screen size. */
export function ZoneCanvas({
  photo,
  label,
  heightFraction,
  markers,
  shadedRects = [],
  accessibilityProps,
  onTap,
}: ZoneCanvasProps): ReactElement {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const width = Math.min(
    windowSize.width - 2 * SPACING.gutter,
    windowSize.height * heightFraction * photo.aspectRatio,
  );
  const height = width / photo.aspectRatio;
  const frame = { width, height };
  const [isShadingOn, setIsShadingOn] = useState(true);
  const zoom = useZoom();
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: zoom.translateX.get() * width },
      { translateY: zoom.translateY.get() * height },
      { scale: zoom.scale.get() },
    ],
  }));

  function handleTap(point: Point): void {
    const zoomScale = zoom.scale.get();
    function getScreenDistance({ point: [x, y] }: CanvasMarker): number {
      return Math.hypot((x - point[0]) * width, (y - point[1]) * height) * zoomScale;
    }
    const touchedMarkers = markers.filter(
      (marker) => getScreenDistance(marker) <= SIZES.touchTarget / 2,
    );
    onTap?.({ point, zoomScale, marker: minBy(touchedMarkers, getScreenDistance) });
  }

  return (
    <View style={[styles.frame, frame, { backgroundColor: colors.surfaceRaised }]}>
      <TapZoomArea testID="zone-canvas" zoom={zoom} frame={frame} onTap={handleTap}>
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          {...accessibilityProps}
          style={[StyleSheet.absoluteFill, zoomStyle]}
        >
          <ZoneImage photo={photo} size="full">
            {shadedRects.length > 0 && isShadingOn && (
              <Svg testID="uncompared-shading" style={styles.shading} width={width} height={height}>
                <Path
                  d={getRectsPath(shadedRects, frame)}
                  fill={colors.photoMask}
                  opacity={SHADING_OPACITY}
                />
              </Svg>
            )}
          </ZoneImage>
        </Animated.View>
        {markers.map(({ id, point, kind, badge }) => (
          <ZoomAnchor key={id} zoom={zoom} frame={frame} point={point} size={MARKER_SIZE}>
            <MarkerRing size={MARKER_SIZE} kind={kind} badge={badge} />
          </ZoomAnchor>
        ))}
      </TapZoomArea>
      <PhotoCaption text={formatDate(photo.takenOn)} />
      {shadedRects.length > 0 && (
        <IconButton
          icon="layers"
          label={MARK_SEARCH_TEXT.shadingSwitch}
          color={isShadingOn ? "onCameraAccent" : "onPhoto"}
          fill={isShadingOn ? "cameraAccent" : "photoScrim"}
          isChecked={isShadingOn}
          onPress={() => setIsShadingOn(!isShadingOn)}
          style={styles.shadingSwitch}
        />
      )}
    </View>
  );
}

/** One path, so that no seams show between the rectangles. */
function getRectsPath(rects: PixelRect[], { width, height }: FrameSize): string {
  return rects
    .map(
      (rect) =>
        `M${rect.x * width},${rect.y * height}h${rect.width * width}v${rect.height * height}h${-rect.width * width}z`,
    )
    .join("");
}

const styles = StyleSheet.create({
  shadingSwitch: { position: "absolute", right: SPACING.sm, bottom: SPACING.sm },
  shading: { position: "absolute", pointerEvents: "none" },
  frame: { alignSelf: "center", borderRadius: RADII.card, overflow: "hidden" },
});
