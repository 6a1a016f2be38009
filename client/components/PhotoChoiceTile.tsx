import { compact } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CheckIndicator } from "@/components/CheckIndicator";
import { SpringPressable } from "@/components/SpringPressable";
import { StoredPhoto } from "@/components/StoredPhoto";
import { formatDate } from "@/constants/text/formats";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useHaptics } from "@/hooks/useHaptics";
import { useTheme } from "@/hooks/useTheme";
import type { TimelinePhoto } from "@/types/spotViews";

interface PhotoChoiceTileProps {
  role?: "checkbox" | "radio";
  photo: TimelinePhoto;
  /** "Baseline", for example. */
  caption: string | null;
  isChecked: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

export function PhotoChoiceTile({
  role = "checkbox",
  photo,
  caption,
  isChecked,
  isDisabled,
  onToggle,
}: PhotoChoiceTileProps): ReactElement {
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const date = formatDate(photo.takenAt);

  return (
    <SpringPressable
      role={role}
      aria-label={compact([date, caption]).join(", ")}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => {
        playSelection();
        onToggle();
      }}
      style={styles.tile}
    >
      <StoredPhoto photo={photo} size="thumbnail" style={styles.photo}>
        <View style={[styles.indicator, { backgroundColor: colors.background }]}>
          <CheckIndicator isChecked={isChecked} />
        </View>
      </StoredPhoto>
      <AppText variant="captionStrong">{date}</AppText>
      {caption !== null && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
    </SpringPressable>
  );
}

export function PhotoTileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.md,
    marginHorizontal: -SPACING.xs,
  },
  tile: { width: `${100 / 3}%`, paddingHorizontal: SPACING.xs },
  photo: { marginBottom: SPACING.xs },
  indicator: {
    position: "absolute",
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SIZES.border,
    borderRadius: RADII.small + SIZES.border,
  },
});
