import { xor } from "es-toolkit";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { CheckIndicator } from "@/components/ui/CheckIndicator";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { ZoneImage } from "@/components/zones/ZoneImage";
import { COMMON_TEXT } from "@/constants/text/common";
import { formatDate } from "@/constants/text/formats";
import { REPORT_BUILDER_TEXT } from "@/constants/text/reports";
import { RADII, SPACING } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useTheme } from "@/hooks/ui/useTheme";
import type { NamedZonePhoto } from "@/lib/operations/reports/reportChoices";

const THUMBNAIL_SIZE = 64;

interface ZonePhotoSheetProps {
  isVisible: boolean;
  photos: NamedZonePhoto[];
  chosenIds: string[];
  onChange: (zonePhotoIds: string[]) => void;
  onClose: () => void;
}

export function ZonePhotoSheet({
  isVisible,
  photos,
  chosenIds,
  onChange,
  onClose,
}: ZonePhotoSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={REPORT_BUILDER_TEXT.zonePhotos}
      isScrollable={false}
      onClose={onClose}
      footer={<Button label={COMMON_TEXT.done} onPress={onClose} />}
    >
      <FlatList
        tabIndex={0}
        data={photos}
        keyExtractor={({ id }) => id}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <AppText variant="small" color="textMuted">
            {REPORT_BUILDER_TEXT.zonePhotosExplanation}
          </AppText>
        }
        renderItem={({ item: photo }) => (
          <ZonePhotoRow
            photo={photo}
            isChecked={chosenIds.includes(photo.id)}
            onToggle={() => onChange(xor(chosenIds, [photo.id]))}
          />
        )}
      />
    </BottomSheet>
  );
}

interface ZonePhotoRowProps {
  photo: NamedZonePhoto;
  isChecked: boolean;
  onToggle: () => void;
}

function ZonePhotoRow({ photo, isChecked, onToggle }: ZonePhotoRowProps): ReactElement {
  const { controlFill } = useTheme();
  const { playSelection } = useHaptics();
  const date = formatDate(photo.takenOn);

  return (
    <SpringPressable
      role="checkbox"
      aria-label={`${photo.zoneName}, ${date}`}
      aria-checked={isChecked}
      onPress={() => {
        playSelection();
        onToggle();
      }}
      style={styles.row}
    >
      <View style={[styles.thumbnail, { backgroundColor: controlFill }]}>
        <ZoneImage photo={photo} size="thumbnail" />
      </View>
      <View style={styles.details}>
        <AppText variant="bodyStrong">{photo.zoneName}</AppText>
        <AppText variant="caption" color="textMuted">
          {date}
        </AppText>
      </View>
      <CheckIndicator isChecked={isChecked} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: "hidden",
    borderRadius: RADII.thumbnail,
  },
  details: { flex: 1, gap: SPACING.xxs },
});
