import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";

interface SectionCardProps {
  title: string;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  /** The children are `ListRow`s, which bring their own vertical padding. */
  isList?: boolean;
  children: ReactNode;
}

export function SectionCard({
  title,
  accessory,
  isList,
  children,
}: SectionCardProps): ReactElement {
  return (
    <Card style={isList && styles.list}>
      <View style={[styles.titleRow, isList && styles.listTitleRow]}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingBottom: SPACING.md },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  listTitleRow: { marginBottom: SPACING.xs },
  title: { flexShrink: 1 },
});
