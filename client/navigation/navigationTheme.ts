import type { Theme as NavigationTheme } from "@react-navigation/native";

import { FONTS } from "@/constants/theme";
import type { Theme } from "@/hooks/ui/useTheme";

/** Each Montserrat weight is its own family, so `fontWeight` stays "normal". */
export function getNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.elevated,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: "normal" },
      medium: { fontFamily: FONTS.semibold, fontWeight: "normal" },
      bold: { fontFamily: FONTS.semibold, fontWeight: "normal" },
      heavy: { fontFamily: FONTS.bold, fontWeight: "normal" },
    },
  };
}
