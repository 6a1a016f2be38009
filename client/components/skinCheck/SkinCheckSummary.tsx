import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SpotRow } from "@/components/spots/SpotRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { IconLabel } from "@/components/ui/IconLabel";
import { ListHeading } from "@/components/ui/ListHeading";
import { Notice } from "@/components/ui/Notice";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { VirtualList } from "@/components/ui/VirtualList";
import { ATTENTION_TEXT } from "@/constants/text/attention";
import { COMMON_TEXT } from "@/constants/text/common";
import { formatDecimal } from "@/constants/text/formats";
import { SKIN_CHECK_TEXT } from "@/constants/text/skinCheck";
import { SPACING } from "@/constants/theme";
import type { SkinCheck } from "@/hooks/skinCheck/useSkinCheck";
import { sortByUrgency } from "@/lib/rules/attention/urgency";
import type { SpotOverview } from "@/types/spotViews";

type SummaryItem =
  | { key: string; type: "heading"; title: string; spotCount: number }
  | { key: string; type: "spot"; overview: SpotOverview };

export function SkinCheckSummary({ skinCheck }: { skinCheck: SkinCheck }): ReactElement {
  const navigation = useNavigation();
  const { photographed, skipped, totalCount, revisitSkippedSpots } = skinCheck;
  const spotIds = photographed.map(({ spot }) => spot.id);
  const hasPhotos = photographed.length > 0;
  const warningCount = photographed.filter(
    ({ assessment }) => assessment !== null && assessment.warning !== null,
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

  const listHeader = (
    <>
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
    </>
  );

  const listFooter = (
    <>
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
    </>
  );

  const items = [
    ...createGroupItems(SKIN_CHECK_TEXT.photographed, sortByUrgency(photographed)),
    ...createGroupItems(SKIN_CHECK_TEXT.skipped, skipped),
  ];

  function renderItem(item: SummaryItem): ReactElement {
    if (item.type === "heading")
      return <ListHeading title={item.title} detail={formatDecimal(item.spotCount, 0)} />;
    const spotId = item.overview.spot.id;
    return (
      <SpotRow
        overview={item.overview}
        onPress={() => navigation.navigate("SpotDetail", { spotId })}
      />
    );
  }

  return (
    <ScreenLayout isScrollable={false} footer={footer}>
      <VirtualList
        items={items}
        renderItem={renderItem}
        header={listHeader}
        footer={listFooter}
        bottomInset={0}
      />
    </ScreenLayout>
  );
}

function createGroupItems(title: string, overviews: SpotOverview[]): SummaryItem[] {
  if (overviews.length === 0) return [];
  return [
    { key: title, type: "heading", title, spotCount: overviews.length },
    ...overviews.map((overview) => ({ key: overview.spot.id, type: "spot" as const, overview })),
  ];
}

const styles = StyleSheet.create({
  title: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  disclaimer: { alignSelf: "center" },
});
