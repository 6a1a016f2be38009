import { chunk, compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { formatDate } from "@/constants/text/formats";
import { PHOTO_STATUS_TEXT, ZONE_TEXT } from "@/constants/text/zones";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { ZonePhoto } from "@/types/zone";

import { GridRow } from "./GridRow";
import { ZoneImage } from "./ZoneImage";

const COLUMN_COUNT = 3;

interface ZonePhotoGridProps {
  /** Oldest first. The grid shows the newest first. */
  photos: ZonePhoto[];
  selectedId: string;
  onSelect: (photo: ZonePhoto) => void;
}

export function ZonePhotoGrid({ photos, selectedId, onSelect }: ZonePhotoGridProps): ReactElement {
  const { colors } = useTheme();
  const cells = [...photos].reverse().map((photo) => {
    const date = formatDate(photo.takenOn);
    const isSelected = photo.id === selectedId;
    const status = PHOTO_STATUS_TEXT[photo.searchStatus];
    return (
      <SpringPressable
        key={photo.id}
        role="radio"
        aria-label={compact([date, status]).join(", ")}
        aria-checked={isSelected}
        onPress={() => onSelect(photo)}
      >
        <View
          style={[styles.border, { borderColor: isSelected ? colors.accent : colors.transparent }]}
        >
          <View style={[styles.photo, { backgroundColor: colors.surfaceRaised }]}>
            <ZoneImage photo={photo} size="thumbnail" />
          </View>
        </View>
        <AppText variant={isSelected ? "captionStrong" : "caption"} align="center">
          {date}
        </AppText>
        {status !== null && (
          <AppText variant="caption" color="moderate" align="center">
            {status}
          </AppText>
        )}
      </SpringPressable>
    );
  });

  return (
    <View role="radiogroup" aria-label={ZONE_TEXT.photosHeading} style={styles.grid}>
      {chunk(cells, COLUMN_COUNT).map((rowCells, rowIndex) => (
        <GridRow key={rowIndex} columnCount={COLUMN_COUNT} cells={rowCells} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.md },
  border: {
    marginBottom: SPACING.xxs,
    padding: SPACING.xxs,
    borderWidth: SIZES.border,
    borderRadius: RADII.thumbnail + SPACING.xs,
  },
  photo: { aspectRatio: 1, borderRadius: RADII.thumbnail, overflow: "hidden" },
});
