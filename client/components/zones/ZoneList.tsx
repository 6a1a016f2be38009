import { useNavigation } from "@react-navigation/native";
import { chunk } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ChipButton } from "@/components/ui/ChipButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListHeading } from "@/components/ui/ListHeading";
import { QueryState } from "@/components/ui/QueryState";
import { ScreenLayout } from "@/components/ui/ScreenLayout";
import { CardsSkeleton } from "@/components/ui/Skeleton";
import { VirtualList } from "@/components/ui/VirtualList";
import { GUIDES } from "@/constants/text/guides";
import { ZONE_LIST_TEXT } from "@/constants/text/zones";
import { ZONE_SUGGESTION_TEXT } from "@/constants/text/zoneSuggestions";
import { SPACING } from "@/constants/theme";
import { useBottomInset } from "@/hooks/ui/useBottomInset";
import { useZoneList } from "@/hooks/zones/queries";
import { getUnusedSuggestions } from "@/lib/rules/zones/suggestions";
import type { ZoneOverview } from "@/types/zone";

import { AddTile } from "./AddTile";
import { GridRow } from "./GridRow";
import { ZoneCard } from "./ZoneCard";

const COLUMN_COUNT = 2;

/** The "Skin areas" segment of the Body tab. It scrolls itself. */
export function ZoneList(): ReactElement {
  const zoneList = useZoneList();
  return (
    <QueryState query={zoneList} skeleton={<CardsSkeleton cardCount={2} />}>
      {(overviews) => (overviews.length === 0 ? <NoZones /> : <ZoneGrid overviews={overviews} />)}
    </QueryState>
  );
}

function NoZones(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout>
      <EmptyState
        illustration="spots"
        title={ZONE_LIST_TEXT.emptyTitle}
        message={ZONE_LIST_TEXT.emptyMessage}
      >
        <Button
          icon="plus"
          label={ZONE_LIST_TEXT.addZone}
          onPress={() => navigation.navigate("NewZone")}
        />
        <Button
          variant="text"
          label={GUIDES.skinAreas.title}
          onPress={() => navigation.navigate("Guide", { topic: "skinAreas" })}
        />
      </EmptyState>
    </ScreenLayout>
  );
}

function ZoneGrid({ overviews }: { overviews: ZoneOverview[] }): ReactElement {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const suggestions = getUnusedSuggestions(overviews);
  const cells = [
    ...overviews.map((overview) => <ZoneCard key={overview.zone.id} overview={overview} />),
    <AddTile
      key="add"
      label={ZONE_LIST_TEXT.addZone}
      onPress={() => navigation.navigate("NewZone")}
    />,
  ];
  const rows = chunk(cells, COLUMN_COUNT).map((rowCells, index) => ({
    key: String(index),
    type: "row",
    rowCells,
  }));

  const footer = suggestions.length > 0 && (
    <>
      <ListHeading title={ZONE_LIST_TEXT.suggestionsHeading} />
      <View style={styles.chips}>
        {suggestions.map(({ id }) => (
          <ChipButton
            key={id}
            icon="plus"
            label={ZONE_SUGGESTION_TEXT[id].name}
            aria-label={ZONE_LIST_TEXT.formatAddSuggestion(ZONE_SUGGESTION_TEXT[id].name)}
            onPress={() => navigation.navigate("NewZone", { suggestionId: id })}
          />
        ))}
      </View>
    </>
  );

  return (
    <ScreenLayout isScrollable={false}>
      <VirtualList
        items={rows}
        renderItem={({ rowCells }) => <GridRow columnCount={COLUMN_COUNT} cells={rowCells} />}
        header={
          <AppText variant="small" color="textMuted" style={styles.purpose}>
            {ZONE_LIST_TEXT.purpose}
          </AppText>
        }
        footer={footer}
        bottomInset={bottomInset}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  purpose: { paddingHorizontal: SPACING.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
