import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import { type ColorToken, MAX_FONT_SCALE, type TextVariant, TYPOGRAPHY } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle["textAlign"];
}

export function AppText({
  variant = "body",
  color = "textPrimary",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
