import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import type { UrgencyAppearance } from "@/constants/urgencyAppearances";
import { useTheme } from "@/hooks/ui/useTheme";
import type { SpotOverview } from "@/types/spotViews";

import { getPinAppearance } from "./pinAppearance";

export const PIN_SIZE = 26;
const BADGE = { size: 16, iconSize: 12, offset: -7 };
const SELECTION_RING_OFFSET = -3;
const SMALL_TEXT = { fontSize: 10, lineHeight: 12 };

interface PinMarkerProps {
  overview: SpotOverview;
  isSelected?: boolean;
  /** How many other spots the pin stands for. */
  nearbyCount?: number;
}

/** The spot's number, with its level as a badge. It ignores the text size, as map symbols do. */
export function PinMarker({
  overview,
  isSelected = false,
  nearbyCount = 0,
}: PinMarkerProps): ReactElement {
  const { colors } = useTheme();
  const { level, warning } = getPinAppearance(overview);
  const color = colors[(warning ?? level).color];
  const isRemoved = overview.urgency === "removed";
  const discColors = isRemoved
    ? { backgroundColor: colors.surfaceRaised, borderColor: colors.textMuted }
    : { backgroundColor: color, borderColor: colors.background };

  return (
    <View style={styles.marker}>
      {isSelected && <View style={[styles.selectionRing, { backgroundColor: colors.accent }]} />}
      <View style={[styles.disc, discColors]}>
        <AppText
          variant="captionStrong"
          color={isRemoved ? "textMuted" : "background"}
          allowFontScaling={false}
          style={overview.spot.spotNumber >= 100 && SMALL_TEXT}
        >
          {overview.spot.spotNumber}
        </AppText>
      </View>
      <PinBadge appearance={level} style={styles.levelBadge} />
      {warning && <PinBadge appearance={warning} style={styles.warningBadge} />}
      {nearbyCount > 0 && (
        <View style={styles.countRow}>
          <View style={[styles.count, { backgroundColor: colors.background, borderColor: color }]}>
            <AppText variant="captionStrong" allowFontScaling={false} style={styles.countText}>
              {`+${nearbyCount}`}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

interface PinBadgeProps {
  appearance: UrgencyAppearance;
  style: ViewStyle;
}

function PinBadge({ appearance: { icon, color, fill }, style }: PinBadgeProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      <Icon name={icon} size={BADGE.iconSize} color={color} />
    </View>
  );
}

const CENTERED_CIRCLE = {
  alignItems: "center",
  justifyContent: "center",
  borderRadius: RADII.pill,
} as const;

const styles = StyleSheet.create({
  marker: { width: PIN_SIZE, height: PIN_SIZE, pointerEvents: "none" },
  selectionRing: { position: "absolute", inset: SELECTION_RING_OFFSET, borderRadius: RADII.pill },
  disc: { ...CENTERED_CIRCLE, flex: 1, borderWidth: SIZES.border },
  badge: { ...CENTERED_CIRCLE, position: "absolute", width: BADGE.size, height: BADGE.size },
  levelBadge: { top: BADGE.offset, right: BADGE.offset },
  warningBadge: { top: BADGE.offset, left: BADGE.offset },
  countRow: { position: "absolute", insetInline: -SPACING.md, bottom: -10, alignItems: "center" },
  count: { paddingHorizontal: SPACING.xs, borderRadius: RADII.pill, borderWidth: 1 },
  countText: { lineHeight: 14 },
});
