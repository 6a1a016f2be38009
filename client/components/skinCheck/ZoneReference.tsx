import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoCaption } from "@/components/photos/PhotoCaption";
import { PoseCard } from "@/components/zones/PoseCard";
import { ZoneImage } from "@/components/zones/ZoneImage";
import { formatDate } from "@/constants/text/formats";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import { findSuggestion } from "@/lib/rules/zones/suggestions";
import type { ZoneOverview } from "@/types/zone";

import { FittedFrame } from "./FittedFrame";

/** The zone's latest photo, or the pose to take for its first one. */
export function ZoneReference({ overview }: { overview: ZoneOverview }): ReactElement | null {
  const { colors } = useTheme();
  const { zone, latestPhoto } = overview;
  if (latestPhoto === null) {
    const suggestion = findSuggestion(zone.suggestionId);
    return suggestion ? <PoseCard suggestion={suggestion} /> : null;
  }

  const { aspectRatio, takenOn } = latestPhoto;
  return (
    <FittedFrame aspectRatio={aspectRatio}>
      <View
        accessible
        role="img"
        aria-label={SKIN_CHECK_TEXT.formatPhotoLabel(takenOn)}
        style={[styles.photo, { backgroundColor: colors.surfaceRaised }]}
      >
        <ZoneImage photo={latestPhoto} size="full" />
        <PhotoCaption text={formatDate(takenOn)} />
      </View>
    </FittedFrame>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: RADII.card, overflow: "hidden" },
});
