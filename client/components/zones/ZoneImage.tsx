import { compact } from "es-toolkit";
import { Image } from "expo-image";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { COMMON_TEXT } from "@/constants/text/common";
import { SIZES, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { StoredPhotoSize } from "@/hooks/photos/useStoredPhotoSource";
import { useLayoutSize } from "@/hooks/ui/useLayoutSize";
import type { ZonePhotoFile } from "@/types/zone";

const MIN_WIDTH_FOR_TEXT = 120;

interface ZoneImageProps {
  photo: ZonePhotoFile;
  size: StoredPhotoSize;
  /** Drawn over the image, and not over the placeholder of a missing file. */
  children?: ReactNode;
}

/** Fills its parent, which carries the accessibility label. A thumbnail falls back to the full file. */
export function ZoneImage({ photo, size, children }: ZoneImageProps): ReactElement {
  const { fileStore } = useServices();
  const [failedPaths, setFailedPaths] = useState<string[]>([]);
  const paths = compact([size === "thumbnail" && photo.thumbnailPath, photo.filePath]);
  const path = paths.find((candidate) => !failedPaths.includes(candidate));
  if (path === undefined) return <MissingImage />;

  return (
    <>
      <Image
        key={path}
        testID="zone-photo"
        source={{ uri: fileStore.getUri(path) }}
        // A disk cache would outlive a deleted photo.
        cachePolicy="memory"
        // A full-size photo can be zoomed past its layout size.
        allowDownscaling={size === "thumbnail"}
        accessibilityLabel=""
        accessibilityIgnoresInvertColors
        onError={() => setFailedPaths([...failedPaths, path])}
        style={styles.image}
      />
      {children}
    </>
  );
}

function MissingImage(): ReactElement {
  const { width, onLayout } = useLayoutSize();
  return (
    <View onLayout={onLayout} style={styles.placeholder}>
      <Icon name="image" size={SIZES.iconLarge} color="textMuted" />
      {width >= MIN_WIDTH_FOR_TEXT && (
        <AppText variant="captionStrong" color="textMuted" align="center">
          {COMMON_TEXT.photoMissing}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { position: "absolute", inset: 0, pointerEvents: "none" },
  placeholder: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
});
