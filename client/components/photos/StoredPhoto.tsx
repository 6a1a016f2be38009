import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { COMMON_TEXT } from "@/constants/text/common";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { type StoredPhotoSize, useStoredPhotoSource } from "@/hooks/photos/useStoredPhotoSource";
import { useTheme } from "@/hooks/ui/useTheme";

interface StoredPhotoProps {
  photo: { filePath: string; thumbnailPath: string; isFileMissing?: boolean };
  size: StoredPhotoSize;
  /** The accessibility label. Omit it inside a labeled control. */
  label?: string;
  /** The default is a square as wide as its parent, with a radius that suits `size`. */
  style?: StyleProp<ViewStyle>;
  /** Overlays, such as a caption. */
  children?: ReactNode;
}

export function StoredPhoto({ style, children, ...props }: StoredPhotoProps): ReactElement {
  const { colors } = useTheme();
  const borderRadius = props.size === "full" ? RADII.card : RADII.thumbnail;

  return (
    <View style={[styles.frame, { borderRadius, backgroundColor: colors.surfaceRaised }, style]}>
      {props.photo.isFileMissing ? (
        <MissingPhoto size={props.size} />
      ) : (
        // The key resets the load state when a list recycles this view for another photo.
        <PhotoImage key={`${props.size}:${props.photo.filePath}`} {...props} />
      )}
      {children}
    </View>
  );
}

function PhotoImage({ photo, size, label }: StoredPhotoProps): ReactElement | null {
  const { uri, isMissing, handleLoadError } = useStoredPhotoSource(photo, size);
  if (isMissing) return <MissingPhoto size={size} />;
  if (uri === null) return null;

  return (
    <Image
      testID="stored-photo"
      source={{ uri }}
      // A disk cache would outlive a deleted photo.
      cachePolicy="memory"
      // A full-size photo can be zoomed past its layout size.
      allowDownscaling={size === "thumbnail"}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ""}
      accessibilityIgnoresInvertColors
      onError={handleLoadError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function MissingPhoto({ size }: { size: StoredPhotoSize }): ReactElement {
  return (
    <View accessible role="img" aria-label={COMMON_TEXT.photoMissing} style={styles.placeholder}>
      <Icon name="image" size={SIZES.iconLarge} color="textMuted" />
      {size === "full" && (
        <AppText variant="captionStrong" color="textMuted" align="center">
          {COMMON_TEXT.photoMissing}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, overflow: "hidden" },
  placeholder: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.sm },
});
