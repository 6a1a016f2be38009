import { use } from "react";

import { COLORS, type ThemeColors } from "@/constants/theme";
import { ColorSchemeContext } from "@/contexts/ColorSchemeContext";
import { ControlFillContext } from "@/contexts/ControlFillContext";

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
  /** `surface` on the page and `surfaceRaised` inside a card. */
  controlFill: string;
}

export function useTheme(): Theme {
  const isDark = use(ColorSchemeContext) === "dark";
  const colors = isDark ? COLORS.dark : COLORS.light;
  return { colors, isDark, controlFill: colors[use(ControlFillContext)] };
}
