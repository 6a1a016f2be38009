import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { AppText } from "./AppText";

interface ListHeadingProps {
  title: string;
  /** Muted text at the right, such as a count. */
  detail?: string;
}

export function ListHeading({ title, detail }: ListHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="small" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  heading: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
