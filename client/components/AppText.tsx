import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import { MAX_FONT_SCALE, TYPOGRAPHY, type ColorToken, type TextVariant } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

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
