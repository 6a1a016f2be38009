import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { formatShortDate } from "@/constants/text/formats";
import { MARK_SEARCH_TEXT } from "@/constants/text/marks";
import { RADII, SPACING } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useTheme } from "@/hooks/ui/useTheme";
import type { ZoneDetail } from "@/types/zone";

/** Opens the review of the zone's unanswered marks. Renders nothing without any. */
export function MarksBanner({
  detail: { zone, photos, unansweredMarks },
}: {
  detail: ZoneDetail;
}): ReactElement | null {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { clock } = useServices();
  if (unansweredMarks.length === 0) return null;

  const sharedPhoto = photos.find(({ id }) =>
    unansweredMarks.every(({ earlierPhotoId }) => earlierPhotoId === id),
  );
  const date = sharedPhoto ? formatShortDate(sharedPhoto.takenOn, clock.getNow()) : null;
  const title = MARK_SEARCH_TEXT.formatMarkCount(unansweredMarks.length);
  const message = MARK_SEARCH_TEXT.formatBannerMessage(unansweredMarks.length, date);

  return (
    <SpringPressable
      aria-label={`${title}. ${message}`}
      onPress={() => navigation.navigate("MarkReview", { zoneId: zone.id })}
      style={[styles.banner, { backgroundColor: colors.moderateFill }]}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="moderate">
          {title}
        </AppText>
        <AppText variant="small" color="moderate">
          {message}
        </AppText>
      </View>
      <Icon name="chevron-right" color="moderate" />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.row,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
