import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { PhotoCaptionButton } from "@/components/photos/PhotoCaptionButton";
import { StoredPhoto } from "@/components/photos/StoredPhoto";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { COMPARE_TEXT, getComparedPhotoName } from "@/constants/text/compare";
import { formatDate } from "@/constants/text/formats";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import { type ComparedPair, PAIR_SIDES, type PairSide } from "@/types/compare";

/** At the default text size. With less room the two buttons stack, so that no date wraps. */
const MIN_BUTTON_WIDTH = 170;

export interface PairPicker {
  isLocked: boolean;
  openPicker: (side: PairSide) => void;
}

interface PhotoPickerProps {
  pair: ComparedPair;
  side: PairSide;
  picker: PairPicker;
}

/** The caption of a photo, in its bottom left corner, which also opens the picker. */
export function PhotoPickerPill(props: PhotoPickerProps): ReactElement {
  const { name, date, label, icon } = describePicker(props);

  return (
    <PhotoCaptionButton
      text={`${name} · ${date}`}
      label={label}
      icon={icon}
      onPress={() => props.picker.openPicker(props.side)}
    />
  );
}

/** Both pickers, below a view that draws the two photos in one frame. */
export function PhotoPickerRow({ pair, picker }: Omit<PhotoPickerProps, "side">): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {PAIR_SIDES.map((side) => {
        const { name, date, label, icon } = describePicker({ pair, side, picker });
        return (
          <SpringPressable
            key={side}
            aria-label={label}
            onPress={() => picker.openPicker(side)}
            style={[
              styles.button,
              { flexBasis: MIN_BUTTON_WIDTH * fontScale, backgroundColor: colors.surface },
            ]}
          >
            <StoredPhoto photo={pair[side]} size="thumbnail" style={styles.thumbnail} />
            <View style={styles.text}>
              <AppText variant="smallStrong">{name}</AppText>
              <AppText variant="caption" color="textMuted">
                {date}
              </AppText>
            </View>
            <Icon name={icon} size={SIZES.iconSmall} />
          </SpringPressable>
        );
      })}
    </View>
  );
}

function describePicker({ pair, side, picker: { isLocked } }: PhotoPickerProps): {
  name: string;
  date: string;
  label: string;
  icon: IconName;
} {
  const name = getComparedPhotoName(pair[side], pair);
  const date = formatDate(pair[side].takenOn);
  const label = compact([name, date, isLocked && COMPARE_TEXT.lockedSuffix]).join(", ");
  return { name, date, label, icon: isLocked ? "lock" : "chevron-down" };
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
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
