import { compact } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { CheckIndicator } from "@/components/ui/CheckIndicator";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { formatDate } from "@/constants/text/formats";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useTheme } from "@/hooks/ui/useTheme";
import type { TimelinePhoto } from "@/types/spotViews";

import { StoredPhoto } from "./StoredPhoto";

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
  const isRadio = role === "radio";
  const date = formatDate(photo.takenOn);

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
    >
      <StoredPhoto photo={photo} size="thumbnail" style={styles.photo}>
        <View
          style={[
            styles.indicator,
            isRadio && styles.roundIndicator,
            { backgroundColor: colors.background },
          ]}
        >
          <CheckIndicator isRound={isRadio} isChecked={isChecked} />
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

const styles = StyleSheet.create({
  photo: { marginBottom: SPACING.xs },
  indicator: {
    position: "absolute",
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SIZES.border,
    borderRadius: RADII.small + SIZES.border,
  },
  roundIndicator: { borderRadius: RADII.pill },
});
