import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { StoredPhoto } from "@/components/StoredPhoto";
import { COMPARE_TEXT } from "@/constants/text/compare";
import { formatDate } from "@/constants/text/formats";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import type { TimelinePhoto } from "@/types/spotViews";

/** On a narrower screen the two buttons stack, so that their dates do not wrap. */
const MIN_WIDTH = 170;

interface PhotoPickerButtonProps {
  photo: TimelinePhoto;
  name: string;
  isLocked: boolean;
  onPress: () => void;
}

export function PhotoPickerButton({
  photo,
  name,
  isLocked,
  onPress,
}: PhotoPickerButtonProps): ReactElement {
  const { colors } = useTheme();
  const date = formatDate(photo.takenAt);

  return (
    <SpringPressable
      aria-label={compact([name, date, isLocked && COMPARE_TEXT.lockedSuffix]).join(", ")}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <StoredPhoto photo={photo} size="thumbnail" style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="smallStrong">{name}</AppText>
        <AppText variant="caption" color="textMuted">
          {date}
        </AppText>
      </View>
      <Icon name={isLocked ? "lock" : "chevron-down"} size={SIZES.iconSmall} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: MIN_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm + SPACING.xxs,
    borderRadius: RADII.row,
  },
  thumbnail: { width: SIZES.thumbnailSmall },
  text: { flex: 1 },
});
