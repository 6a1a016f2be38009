import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

interface VirtualListProps<Item> {
  /** `type` selects the pool of recycled views. */
  items: (Item & { key: string; type: string })[];
  renderItem: (item: Item) => ReactNode;
  /** Cards that scroll above the items. */
  header: ReactNode;
  /** Scrolls below the items. */
  footer?: ReactNode;
  /** The height that the tab bar or the home indicator covers. */
  bottomInset: number;
}

/** A list that mounts only its visible rows, with the gutter and gaps of `ScreenLayout`. */
export function VirtualList<Item>({
  items,
  renderItem,
  header,
  footer,
  bottomInset,
}: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      // Anchoring to a row would scroll the list whenever the items are filtered or reordered.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
  item: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
