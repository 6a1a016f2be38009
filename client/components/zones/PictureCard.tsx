import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { RADII, SIZES, SPACING } from "@/constants/theme";

interface PictureCardProps {
  title: string;
  message: string;
  /** A square picture, which the card sizes. */
  children: ReactNode;
}

export function PictureCard({ title, message, children }: PictureCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>{children}</View>
      <View style={styles.text}>
        <AppText variant="smallStrong">{title}</AppText>
        <AppText variant="small" color="textMuted">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.md,
    borderRadius: RADII.row,
  },
  picture: { width: SIZES.illustrationSmall },
  text: { flex: 1, gap: SPACING.xxs },
});
