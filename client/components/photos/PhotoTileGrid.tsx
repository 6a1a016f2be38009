import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import type { TimelinePhoto } from "@/types/spotViews";

const COLUMN_COUNT = 3;
/** Enough rows to fill the tallest sheet. */
const INITIAL_ROW_COUNT = 7;

interface PhotoTileGridProps {
  photos: TimelinePhoto[];
  renderTile: (photo: TimelinePhoto) => ReactElement;
  /** Scrolls with the tiles, above them. */
  header?: ReactElement | null;
}

/** A virtualized grid for a sheet. Unlike `FlashList`, `FlatList` takes the height of its content. */
export function PhotoTileGrid({ photos, renderTile, header }: PhotoTileGridProps): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      data={photos}
      keyExtractor={({ id }) => id}
      numColumns={COLUMN_COUNT}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={3}
      alwaysBounceVertical={false}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      ListHeaderComponent={header}
      columnWrapperStyle={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
  row: { marginHorizontal: -SPACING.xs, paddingVertical: SPACING.sm },
  cell: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: SPACING.xs },
});
