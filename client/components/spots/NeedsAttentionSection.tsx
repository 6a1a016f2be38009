import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { ListHeading } from "@/components/ui/ListHeading";
import { formatDecimal } from "@/constants/text/formats";
import { SPOT_LIST_TEXT } from "@/constants/text/spotList";
import { SPACING } from "@/constants/theme";
import { sortByUrgency } from "@/lib/rules/attention/urgency";
import type { SpotOverview } from "@/types/spotViews";

import { AttentionTile } from "./AttentionTile";

/** At the default text size. */
const MIN_TILE_WIDTH = 108;
const MAX_GRID_ROW_COUNT = 2;
const MAX_COLUMN_COUNT = 3;
/** The part of the next tile that shows, so that the row reads as scrollable. */
const PEEK_FRACTION = 0.3;

/** Shows all such spots at once when they fit in two rows, and else in one row that scrolls. */
export function NeedsAttentionSection({
  overviews,
}: {
  overviews: SpotOverview[];
}): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  const spots = sortByUrgency(overviews.filter(({ needsAttention }) => needsAttention));
  if (spots.length === 0) return null;

  const rowWidth = width - 2 * SPACING.gutter + SPACING.sm;
  const fittingCount = Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + SPACING.sm));
  const maxColumnCount = clamp(fittingCount, 1, MAX_COLUMN_COUNT);
  const rowCount = Math.ceil(spots.length / maxColumnCount);
  const columnCount = Math.ceil(spots.length / rowCount);

  function getTileWidth(visibleCount: number): number {
    return Math.floor(rowWidth / visibleCount) - SPACING.sm;
  }

  return (
    <>
      <ListHeading title={SPOT_LIST_TEXT.needsAttention} detail={formatDecimal(spots.length, 0)} />
      {rowCount <= MAX_GRID_ROW_COUNT ? (
        <View style={styles.grid}>
          {spots.map((overview) => (
            <AttentionTile
              key={overview.spot.id}
              overview={overview}
              width={getTileWidth(columnCount)}
              isWide={columnCount === 1}
            />
          ))}
        </View>
      ) : (
        <FlatList
          horizontal
          data={spots}
          keyExtractor={({ spot }) => spot.id}
          initialNumToRender={MAX_COLUMN_COUNT + 1}
          windowSize={5}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item }) => (
            <AttentionTile
              overview={item}
              width={getTileWidth(Math.min(maxColumnCount, 2) + PEEK_FRACTION)}
            />
          )}
          style={styles.row}
          contentContainerStyle={styles.rowContent}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  row: { marginHorizontal: -SPACING.gutter },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
