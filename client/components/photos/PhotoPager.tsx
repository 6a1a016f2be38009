import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useZoom, useZoomScale } from "@/hooks/zoom/useZoom";
import { clampValue } from "@/lib/rules/review/crop";
import type { TimelinePhoto } from "@/types/spotViews";

import { PhotoViewer } from "./PhotoViewer";

/** In points. */
const SWIPE_ACTIVATION_DISTANCE = 12;
/** In page widths, counting the distance that a flick would cover in `FLICK_SECONDS`. */
const PAGE_TURN_DISTANCE = 0.3;
const FLICK_SECONDS = 0.15;

interface PhotoPagerProps {
  /** Oldest first. */
  photos: TimelinePhoto[];
  index: number;
  spotLabel: string;
  onSelect: (photo: TimelinePhoto) => void;
}

/** Shows one photo from edge to edge. A swipe turns to its neighbor in time. */
export function PhotoPager({ photos, index, spotLabel, onSelect }: PhotoPagerProps): ReactElement {
  const { width, onLayout } = useLayoutSize();
  const zoom = useZoom();
  const isZoomed = useZoomScale(zoom) > 1;
  const [isContourShown, setIsContourShown] = useState(true);
  /** In page widths. */
  const position = useSharedValue(index);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));
  const lastIndex = photos.length - 1;

  useEffect(() => position.set(withTiming(index)), [position, index]);

  function finishSwipe(distance: number): void {
    // If `onSelect` is accepted, the new `index` redirects this animation.
    position.set(withTiming(index));
    const neighbor = photos[index - Math.sign(distance)];
    if (neighbor && Math.abs(distance) > PAGE_TURN_DISTANCE) onSelect(neighbor);
  }

  const swipe = Gesture.Pan()
    .withTestId("photo-swipe")
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onChange(({ translationX }) => {
      "worklet";
      position.set(clampValue(index - translationX / width, 0, lastIndex));
    })
    .onEnd(({ translationX, velocityX }) => {
      "worklet";
      scheduleOnRN(finishSwipe, (translationX + velocityX * FLICK_SECONDS) / width);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View testID="photo-pager" collapsable={false} onLayout={onLayout} style={styles.frame}>
        <Animated.View style={[styles.track, { width: photos.length * width }, slideStyle]}>
          {photos.map(
            (photo, photoIndex) =>
              Math.abs(photoIndex - index) <= 1 && (
                <View
                  key={photo.id}
                  aria-hidden={photoIndex !== index}
                  style={[styles.page, { left: photoIndex * width, width }]}
                >
                  <PhotoViewer
                    photo={photo}
                    spotLabel={spotLabel}
                    zoom={zoom}
                    hasOverlay={photoIndex === index}
                    isContourShown={isContourShown}
                    onToggleContour={() => setIsContourShown(!isContourShown)}
                  />
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: "hidden" },
  track: { height: "100%" },
  page: { position: "absolute", top: 0 },
});
