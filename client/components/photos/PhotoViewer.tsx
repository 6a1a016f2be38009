import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { ZoomView } from "@/components/zoom/ZoomView";
import { formatDate } from "@/constants/text/formats";
import { PHOTO_DETAIL_TEXT } from "@/constants/text/photoDetail";
import { SPOT_DETAIL_TEXT } from "@/constants/text/spotDetail";
import { SPACING } from "@/constants/theme";
import type { Zoom } from "@/hooks/zoom/useZoom";
import type { TimelinePhoto } from "@/types/spotViews";

import { ContourOverlay } from "./ContourOverlay";
import { PhotoCaption } from "./PhotoCaption";
import { ScaleBar } from "./ScaleBar";
import { StoredPhoto } from "./StoredPhoto";

interface PhotoViewerProps {
  photo: TimelinePhoto;
  spotLabel: string;
  zoom: Zoom;
  /** False for a neighboring page, which shows only the photo. */
  hasOverlay: boolean;
  isContourShown: boolean;
  onToggleContour: () => void;
}

export function PhotoViewer({
  photo,
  spotLabel,
  zoom,
  hasOverlay,
  isContourShown,
  onToggleContour,
}: PhotoViewerProps): ReactElement {
  const { contour } = photo.measurement;
  const date = formatDate(photo.takenOn);
  const caption = photo.isBaseline
    ? SPOT_DETAIL_TEXT.formatCaption(SPOT_DETAIL_TEXT.baseline, date)
    : date;

  if (photo.isFileMissing) {
    return (
      <StoredPhoto photo={photo} size="full" style={styles.photo}>
        <PhotoCaption text={caption} />
      </StoredPhoto>
    );
  }

  const overlay = (
    <>
      {isContourShown && (
        <ContourOverlay
          contours={[{ points: contour }]}
          label={PHOTO_DETAIL_TEXT.contourLabel}
          zoom={zoom}
        />
      )}
      {photo.frameWidthMm !== null && <ScaleBar frameWidthMm={photo.frameWidthMm} zoom={zoom} />}
      <PhotoCaption text={caption} corner="topLeft" style={styles.caption} />
      {contour.length > 0 && (
        <IconButton
          icon={isContourShown ? "eye" : "eye-off"}
          label={PHOTO_DETAIL_TEXT.outline}
          color="onPhoto"
          fill="photoScrim"
          isChecked={isContourShown}
          onPress={onToggleContour}
          style={styles.toggle}
        />
      )}
    </>
  );

  return (
    <ZoomView
      zoom={zoom}
      label={PHOTO_DETAIL_TEXT.formatPhotoLabel(spotLabel, date)}
      overlay={hasOverlay && overlay}
      style={styles.photo}
    >
      <StoredPhoto photo={photo} size="full" style={[styles.photo, styles.passive]} />
    </ZoomView>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: 0 },
  // Leaves every drag to the gestures.
  passive: { pointerEvents: "none" },
  // Leaves the top right corner to the scale bar.
  caption: { right: "40%" },
  toggle: { position: "absolute", right: SPACING.md, bottom: SPACING.md },
});
