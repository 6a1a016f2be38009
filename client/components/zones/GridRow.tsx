import { range } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

/** One row of equal columns. Missing cells stay empty. */
export function GridRow({
  columnCount,
  cells,
}: {
  columnCount: number;
  cells: ReactNode[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {range(columnCount).map((columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {cells[columnIndex]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  cell: { flex: 1 },
});
