import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

const MIN_HEIGHT = 132;

/** A dashed cell that ends a grid. */
export function AddTile({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <SpringPressable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { borderColor: colors.divider }]}
    >
      <View style={[styles.icon, { backgroundColor: colors.accentMuted }]}>
        <Icon name="plus" color="accent" />
      </View>
      <AppText variant="smallStrong" align="center">
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.row,
    borderWidth: SIZES.border,
    borderStyle: "dashed",
  },
  icon: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
