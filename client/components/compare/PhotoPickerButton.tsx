import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { COMPARE_TEXT } from "@/constants/text/compare";
import { formatDate } from "@/constants/text/formats";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { TimelinePhoto } from "@/types/spotViews";

/** At the default text size. With less room the two buttons stack, so that no date wraps. */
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
  const { fontScale } = useWindowDimensions();
  const date = formatDate(photo.takenOn);

  return (
    <SpringPressable
      aria-label={compact([name, date, isLocked && COMPARE_TEXT.lockedSuffix]).join(", ")}
      onPress={() => onPress()}
      style={[styles.button, { flexBasis: MIN_WIDTH * fontScale, backgroundColor: colors.surface }]}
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
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm + SPACING.xxs,
    borderRadius: RADII.row,
  },
  thumbnail: { width: SIZES.thumbnailSmall },
  text: { flex: 1 },
});
