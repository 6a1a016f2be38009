import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { IconLabel } from "@/components/IconLabel";
import { ListHeading } from "@/components/ListHeading";
import { Notice } from "@/components/Notice";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SpotRow } from "@/components/spots/SpotRow";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { COMMON_TEXT } from "@/constants/text/common";
import { formatDecimal } from "@/constants/text/formats";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { SPACING } from "@/constants/theme";
import type { SkinCheck } from "@/hooks/useSkinCheck";
import { isWarning } from "@/lib/rules/attention";
import { sortByUrgency } from "@/lib/rules/reportOrder";
import type { SpotOverview } from "@/types/spotViews";

export function SkinCheckSummary({ skinCheck }: { skinCheck: SkinCheck }): ReactElement {
  const navigation = useNavigation();
  const { photographed, skipped, totalCount, revisitSkippedSpots } = skinCheck;
  const spotIds = photographed.map(({ spot }) => spot.id);
  const hasPhotos = photographed.length > 0;
  const warningCount = photographed.filter(
    ({ assessment }) => assessment !== null && isWarning(assessment.attention),
  ).length;

  const footer = (
    <ButtonRow>
      <Button
        variant={hasPhotos ? "outline" : "filled"}
        label={COMMON_TEXT.done}
        onPress={() => navigation.goBack()}
      />
      {hasPhotos && (
        <Button
          icon="file-text"
          label={SKIN_CHECK_TEXT.makeReport}
          onPress={() => navigation.navigate("ReportBuilder", { spotIds })}
        />
      )}
    </ButtonRow>
  );

  return (
    <ScreenLayout footer={footer}>
      <View style={styles.title}>
        <AppText role="heading" variant="title">
          {SKIN_CHECK_TEXT.summaryTitle}
        </AppText>
        <AppText color="textMuted">
          {hasPhotos
            ? SKIN_CHECK_TEXT.formatSummary(photographed.length, totalCount)
            : SKIN_CHECK_TEXT.nothingPhotographed}
        </AppText>
      </View>
      {warningCount > 0 && (
        <Notice
          tone="warning"
          title={SKIN_CHECK_TEXT.formatWarningCount(warningCount)}
          message={SKIN_CHECK_TEXT.warningAdvice}
        />
      )}
      <SpotGroup title={SKIN_CHECK_TEXT.photographed} overviews={sortByUrgency(photographed)} />
      <SpotGroup title={SKIN_CHECK_TEXT.skipped} overviews={skipped} />
      {skipped.length > 0 && (
        <Button
          isCompact
          variant="text"
          icon="rotate-ccw"
          label={SKIN_CHECK_TEXT.revisitSkipped}
          onPress={revisitSkippedSpots}
        />
      )}
      <IconLabel icon="info" text={ATTENTION_TEXT.disclaimer} style={styles.disclaimer} />
    </ScreenLayout>
  );
}

interface SpotGroupProps {
  title: string;
  overviews: SpotOverview[];
}

function SpotGroup({ title, overviews }: SpotGroupProps): ReactElement | null {
  const navigation = useNavigation();
  if (overviews.length === 0) return null;

  return (
    <>
      <ListHeading title={title} detail={formatDecimal(overviews.length, 0)} />
      {overviews.map((overview) => (
        <SpotRow
          key={overview.spot.id}
          overview={overview}
          onPress={() => navigation.navigate("SpotDetail", { spotId: overview.spot.id })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  title: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  disclaimer: { alignSelf: "center" },
});
