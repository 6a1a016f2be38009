import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { ControlFillContext } from "@/contexts/ControlFillContext";
import { useTheme } from "@/hooks/ui/useTheme";

export function Card({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { controlFill } = useTheme();

  return (
    <View {...viewProps} style={[styles.card, { backgroundColor: controlFill }, style]}>
      <ControlFillContext value="surfaceRaised">{children}</ControlFillContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl, borderRadius: RADII.card },
});
