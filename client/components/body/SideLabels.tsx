import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { OWN_SIDE_LABELS } from "@/constants/text/body";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import { getDrawnSides } from "@/lib/rules/body/bodyRegions";
import type { BodyView } from "@/types/spot";

/** The labels have a fill, because the zoomed figure passes beneath them. */
export function SideLabels({ view }: { view: BodyView }): ReactElement {
  const { controlFill } = useTheme();

  return (
    <View style={styles.row}>
      {getDrawnSides(view).map((side) => (
        <View key={side} style={[styles.label, { backgroundColor: controlFill }]}>
          <AppText
            variant="captionStrong"
            color="textMuted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {OWN_SIDE_LABELS[side]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    justifyContent: "space-between",
    padding: SPACING.sm,
    pointerEvents: "none",
  },
  label: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
