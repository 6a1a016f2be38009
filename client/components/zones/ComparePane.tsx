import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { PhotoCaptionButton } from "@/components/photos/PhotoCaptionButton";
import { MAX_ZOOM_SCALE } from "@/components/zoom/TapZoomArea";
import { ZoomView } from "@/components/zoom/ZoomView";
import { formatDate } from "@/constants/text/formats";
import { ZONE_COMPARE_TEXT } from "@/constants/text/zones";
import { RADII } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Zoom } from "@/hooks/zoom/useZoom";
import { getLinkOffset, type ViewLink } from "@/lib/rules/zones/linkedView";
import type { ZonePhoto } from "@/types/zone";

import { ZoneImage } from "./ZoneImage";

interface ComparePaneProps {
  photo: ZonePhoto;
  /** "Earlier" or "Later". */
  name: string;
  zoom: Zoom;
  /** Draws `photo` in register with the later photo, which has `aspectRatio`. */
  register?: { link: ViewLink; aspectRatio: number };
  /** Omitted when there is no other photo to choose. */
  onChoosePhoto?: () => void;
}

/** Fits a zone photo into a zoomable pane that fills the free space. */
export function ComparePane({
  photo,
  name,
  zoom,
  register,
  onChoosePhoto,
}: ComparePaneProps): ReactElement {
  const { colors } = useTheme();
  const { width: paneWidth, height: paneHeight, onLayout } = useLayoutSize();
  const width = Math.min(paneWidth, paneHeight * (register ?? photo).aspectRatio);
  const height = width / photo.aspectRatio;
  const imageBox = { width, height, left: (paneWidth - width) / 2, top: (paneHeight - height) / 2 };
  const link = register?.link;
  const caption = `${name} · ${formatDate(photo.takenOn)}`;

  const registerStyle = useAnimatedStyle(() => {
    if (link === undefined || width === 0) return { transform: [] };
    const zoomedWidth = zoom.scale.get() * width;
    const [offsetX, offsetY] = getLinkOffset(link, [
      (-zoom.translateX.get() * paneWidth) / zoomedWidth,
      (-zoom.translateY.get() * paneHeight) / zoomedWidth,
    ]);
    return {
      transform: [
        { translateX: offsetX * width },
        { translateY: offsetY * width },
        { rotate: `${link.rotationRadians}rad` },
        { scale: link.scale },
      ],
    };
  });

  return (
    <View onLayout={onLayout} style={styles.pane}>
      <ZoomView
        zoom={zoom}
        label={caption}
        maxScale={MAX_ZOOM_SCALE}
        style={[styles.view, { backgroundColor: colors.surfaceRaised }]}
      >
        <Animated.View style={[styles.image, imageBox, registerStyle]}>
          <ZoneImage photo={photo} size="full" />
        </Animated.View>
      </ZoomView>
      {onChoosePhoto === undefined ? (
        <PhotoCaption text={caption} />
      ) : (
        <PhotoCaptionButton
          text={caption}
          label={ZONE_COMPARE_TEXT.formatChangeLabel(caption)}
          onPress={onChoosePhoto}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  view: { flex: 1, aspectRatio: undefined, borderRadius: RADII.row },
  image: { position: "absolute" },
});
