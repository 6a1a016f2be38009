import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { MAX_COMPACT_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";

const BUTTON_AREA_WIDTH = 2 * (SIZES.touchTarget + SPACING.xl);
const MAX_SINGLE_LINE_LENGTH = 20;

/** A long spot label takes two smaller lines instead of being truncated. */
export function HeaderTitle({ title }: { title: string }): ReactElement | null {
  const { width } = useWindowDimensions();
  if (title === "") return null;
  const isLong = title.length > MAX_SINGLE_LINE_LENGTH;

  return (
    <AppText
      role="heading"
      variant={isLong ? "smallStrong" : "subheading"}
      align="center"
      numberOfLines={isLong ? 2 : 1}
      maxFontSizeMultiplier={isLong ? 1 : MAX_COMPACT_FONT_SCALE}
      style={{ maxWidth: width - BUTTON_AREA_WIDTH }}
    >
      {title}
    </AppText>
  );
}
