import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { SIZES, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import type { GroupPosition } from "@/lib/rules/spots/spotGroups";
import type { SpotOverview } from "@/types/spotViews";

import { GroupedRow } from "./GroupedRow";
import { SpotChip, SpotNumber, SpotRowNotes } from "./SpotRowParts";
import { getSpotRowText } from "./spotRowText";
import { SpotThumbnail } from "./SpotThumbnail";

const THUMBNAIL_SIZE = 48;
/** At the default text size. With less room, the chip moves below the text. */
const MIN_TEXT_WIDTH = 128;
/** A longer label takes the whole width. */
const MAX_SHARED_LINE_LABEL_LENGTH = 24;

interface SpotRowProps {
  overview: SpotOverview;
  /** Joins the row with its neighbors into one card. */
  groupPosition?: GroupPosition;
  onPress: () => void;
  /** Adds a button for a spot that has no photos and can take one. */
  onTakeFirstPhoto?: () => void;
}

export function SpotRow({
  overview,
  groupPosition,
  onPress,
  onTakeFirstPhoto,
}: SpotRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { clock } = useServices();
  const { spot, latestPhoto, photoRestriction } = overview;
  const text = getSpotRowText(overview, clock.getNow());
  const textWidth = MIN_TEXT_WIDTH * fontScale;
  const isLabelLong = spot.label.length > MAX_SHARED_LINE_LABEL_LENGTH;

  return (
    <GroupedRow groupPosition={groupPosition}>
      <View style={styles.row}>
        <SpringPressable
          aria-label={text.accessibilityLabel}
          onPress={() => onPress()}
          style={[styles.summary, { flexBasis: THUMBNAIL_SIZE + 3 * SPACING.md + textWidth }]}
        >
          <View style={styles.thumbnail}>
            <SpotThumbnail photo={latestPhoto} style={{ width: THUMBNAIL_SIZE }} />
            <SpotNumber spotNumber={spot.spotNumber} />
          </View>
          <View style={styles.details}>
            <View style={styles.mainLine}>
              <View style={[styles.text, { flexBasis: isLabelLong ? "100%" : textWidth }]}>
                <AppText variant="smallStrong">{spot.label}</AppText>
                <AppText variant="caption" color="textMuted">
                  {text.subtitle}
                  {overview.isOverdue && (
                    <>
                      {" · "}
                      <AppText variant="captionStrong" color="moderate">
                        {SPOT_LIST_TEXT.overdue}
                      </AppText>
                    </>
                  )}
                </AppText>
              </View>
              <View style={styles.chip}>
                <SpotChip overview={overview} />
              </View>
            </View>
            <SpotRowNotes overview={overview} text={text} />
          </View>
        </SpringPressable>
        {/* A sibling of the row's button, because a screen reader cannot reach a nested one. */}
        {onTakeFirstPhoto && latestPhoto === null && photoRestriction === null && (
          <SpringPressable
            aria-label={SPOT_LIST_TEXT.formatTakeFirstPhotoLabel(spot.label)}
            onPress={() => onTakeFirstPhoto()}
            style={styles.button}
          >
            <Badge label={SPOT_LIST_TEXT.takeFirstPhoto} color="onAccent" fill="accent" />
          </SpringPressable>
        )}
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
  },
  thumbnail: { alignSelf: "flex-start" },
  details: { flex: 1, gap: SPACING.xs },
  mainLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
  chip: { maxWidth: "100%" },
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
});
