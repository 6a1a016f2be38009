import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";

import { type ColorToken, SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = SIZES.icon, color = "textPrimary" }: IconProps): ReactElement {
  const { colors } = useTheme();

  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
