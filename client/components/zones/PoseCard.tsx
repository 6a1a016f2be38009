import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ZONE_FORM_TEXT } from "@/constants/text/zones";
import { ZONE_SUGGESTION_TEXT } from "@/constants/text/zoneSuggestions";
import { RADII, SPACING } from "@/constants/theme";
import type { ZoneSuggestion } from "@/constants/zoneSuggestions";

import { PoseDrawing } from "./PoseDrawing";

const DRAWING_SIZE = 104;

export function PoseCard({ suggestion }: { suggestion: ZoneSuggestion }): ReactElement {
  return (
    <Card style={styles.card}>
      <PoseDrawing suggestion={suggestion} style={styles.drawing} />
      <View style={styles.text}>
        <AppText variant="smallStrong">{ZONE_FORM_TEXT.poseTitle}</AppText>
        <AppText variant="small" color="textMuted">
          {ZONE_SUGGESTION_TEXT[suggestion.id].pose}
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
  drawing: { width: DRAWING_SIZE },
  text: { flex: 1, gap: SPACING.xxs },
});
