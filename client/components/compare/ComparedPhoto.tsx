import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { useTheme } from "@/hooks/ui/useTheme";
import type { Alignment } from "@/types/analysis";
import type { TimelinePhoto } from "@/types/spotViews";

import { getEarlierPhotoTransform } from "./pairGeometry";

interface ComparedPhotoProps {
  photo: TimelinePhoto;
  /** Draws the earlier photo in register with the later one. */
  alignment?: Alignment | null;
}

/** Fills its square parent. The pixels are moved, never recolored. */
export function ComparedPhoto({ photo, alignment }: ComparedPhotoProps): ReactElement {
  const { colors } = useTheme();
  const transform = alignment && !photo.isFileMissing ? getEarlierPhotoTransform(alignment) : [];

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceRaised }]}>
      <StoredPhoto photo={photo} size="full" style={[styles.photo, { transform }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", inset: 0, overflow: "hidden" },
  photo: { borderRadius: 0 },
});
