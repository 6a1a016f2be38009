import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Point } from "@/types/geometry";
import type { ZonePhotoFile } from "@/types/zone";

import { MarkerRing } from "./MarkerRing";
import { ZoneImage } from "./ZoneImage";

/** The side of the crop, as a fraction of the photo's long side. */
const CROP_FRACTION = 0.14;
const RING_FRACTION = 0.3;

interface SkinCropProps {
  photo: ZonePhotoFile;
  center: Point;
  kind: "spot" | "mark" | "earlier";
  label: string;
  children?: ReactNode;
}

/** The enlarged skin around one point of a zone photo, as a square that is as wide as its parent. */
export function SkinCrop({ photo, center, kind, label, children }: SkinCropProps): ReactElement {
  const { colors } = useTheme();
  const { width: side, onLayout } = useLayoutSize();
  const width = (side / CROP_FRACTION) * Math.min(1, photo.aspectRatio);
  const height = width / photo.aspectRatio;
  const imageBox = {
    width,
    height,
    left: side / 2 - center[0] * width,
    top: side / 2 - center[1] * height,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.frame, { backgroundColor: colors.surfaceRaised }]}
    >
      <View style={[styles.image, imageBox]}>
        <ZoneImage photo={photo} size="full" />
      </View>
      <MarkerRing size={side * RING_FRACTION} kind={kind} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.row,
    overflow: "hidden",
  },
  image: { position: "absolute" },
});
