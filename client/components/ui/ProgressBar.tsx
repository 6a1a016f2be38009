import { clamp } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorToken, RADII, SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

interface ProgressBarProps {
  /** 0–1. */
  fraction: number;
  /** The accessibility label; null when the enclosing control already announces the value. */
  label: string | null;
  color?: ColorToken;
}

export function ProgressBar({ fraction, label, color = "accent" }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const accessibilityProps = label !== null && {
    accessible: true,
    role: "progressbar" as const,
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": percent,
  };

  return (
    <View {...accessibilityProps} style={[styles.track, { backgroundColor: colors.divider }]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SIZES.progressBar, borderRadius: RADII.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADII.pill },
});
