import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { GroupedRow } from "@/components/spots/GroupedRow";
import { AppText } from "@/components/ui/AppText";
import { ChipButton } from "@/components/ui/ChipButton";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { BODY_TEXT } from "@/constants/text/body";
import { formatLocation } from "@/constants/text/spot";
import { SIZES, SPACING } from "@/constants/theme";
import type { GroupPosition } from "@/lib/rules/spots/spotGroups";
import type { SpotOverview } from "@/types/spotViews";

import { formatPinLabel } from "./pinAppearance";
import { PinMarker } from "./PinMarker";

const MIN_SUMMARY_WIDTH = 140;

interface UnpinnedSpotRowProps {
  overview: SpotOverview;
  groupPosition: GroupPosition;
  onPlace: () => void;
}

export function UnpinnedSpotRow({
  overview,
  groupPosition,
  onPlace,
}: UnpinnedSpotRowProps): ReactElement {
  const navigation = useNavigation();
  const { spot } = overview;

  return (
    <GroupedRow groupPosition={groupPosition}>
      <View style={styles.row}>
        <SpringPressable
          aria-label={formatPinLabel(overview)}
          onPress={() => navigation.navigate("SpotDetail", { spotId: spot.id })}
          style={styles.summary}
        >
          <PinMarker overview={overview} />
          <View style={styles.text}>
            <AppText variant="smallStrong">{spot.label}</AppText>
            <AppText variant="caption" color="textMuted">
              {formatLocation(spot)}
            </AppText>
          </View>
        </SpringPressable>
        <ChipButton
          icon="map-pin"
          label={BODY_TEXT.place}
          aria-label={BODY_TEXT.formatPlaceLabel(spot.label)}
          fill="accentMuted"
          onPress={onPlace}
        />
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  summary: {
    flexGrow: 1,
    flexBasis: MIN_SUMMARY_WIDTH,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingLeft: SPACING.xs,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
