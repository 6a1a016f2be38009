import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { useTheme } from "@/hooks/ui/useTheme";
import type { AffineMatrix } from "@/types/services";
import type { TimelinePhoto } from "@/types/spotViews";

import { getViewTransform } from "./pairGeometry";

interface ComparedPhotoProps {
  photo: TimelinePhoto;
  /** From `framePair`, for the parent's aspect ratio. */
  matrix: AffineMatrix;
}

/** Fills its parent. The pixels are moved, never recolored. */
export function ComparedPhoto({ photo, matrix }: ComparedPhotoProps): ReactElement {
  const { colors } = useTheme();
  const placement = photo.isFileMissing
    ? styles.placeholder
    : { transform: getViewTransform(matrix) };

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceRaised }]}>
      <StoredPhoto photo={photo} size="full" style={[styles.photo, placement]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, overflow: "hidden" },
  photo: { position: "absolute", top: 0, left: 0, width: "100%", borderRadius: 0 },
  placeholder: { height: "100%", aspectRatio: "auto" },
});
