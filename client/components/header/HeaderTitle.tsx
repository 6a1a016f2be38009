import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { MAX_COMPACT_FONT_SCALE, SIZES, SPACING, TYPOGRAPHY } from "@/constants/theme";

/** The average width of a character of the `subheading` variant. */
const CHARACTER_WIDTH = 10.5;

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  /** The number of buttons on the side of the header that has more. */
  buttonCount?: number;
}

/** The header holds two lines. A long title takes both, in a smaller size, instead of being cut. */
export function HeaderTitle({
  title,
  subtitle,
  buttonCount = 1,
}: HeaderTitleProps): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  if (title === "") return null;

  const maxWidth = width - 2 * (buttonCount * SIZES.touchTarget + SPACING.md);
  const textScale = subtitle === undefined ? Math.min(fontScale, MAX_COMPACT_FONT_SCALE) : 1;
  const widthRatio = (title.length * CHARACTER_WIDTH * textScale) / maxWidth;
  const isSmall = widthRatio > 1;
  const isWrapped = widthRatio > TYPOGRAPHY.subheading.fontSize / TYPOGRAPHY.smallStrong.fontSize;

  return (
    <View style={{ maxWidth }}>
      <AppText
        role="heading"
        variant={isSmall ? "smallStrong" : "subheading"}
        align="center"
        numberOfLines={isSmall ? 2 : 1}
        maxFontSizeMultiplier={isSmall || subtitle !== undefined ? 1 : MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </AppText>
      {subtitle !== undefined && !isWrapped && (
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );
}
