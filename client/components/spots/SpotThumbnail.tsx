import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { Icon } from "@/components/ui/Icon";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { PhotoSummary } from "@/types/photo";

interface SpotThumbnailProps {
  /** Null draws an empty frame. */
  photo: PhotoSummary | null;
  style: StyleProp<ViewStyle>;
}

export function SpotThumbnail({ photo, style }: SpotThumbnailProps): ReactElement {
  const { colors } = useTheme();
  if (photo !== null) return <StoredPhoto photo={photo} size="thumbnail" style={style} />;

  return (
    <View style={[styles.empty, { backgroundColor: colors.surfaceRaised }, style]}>
      <Icon name="camera" color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.thumbnail,
  },
});
