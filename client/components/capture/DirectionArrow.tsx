import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { DirectionHint } from "@/types/capture";
import type { Point } from "@/types/geometry";

import { HINT_ICONS } from "./HintBanner";

const ARROW_SIZE = 36;

const DIRECTIONS: Record<DirectionHint, Point> = {
  moveLeft: [-1, 0],
  moveRight: [1, 0],
  moveUp: [0, -1],
  moveDown: [0, 1],
};

interface DirectionArrowProps {
  direction: DirectionHint;
  frameSide: number;
}

/** Repeats the banner's direction where the user is looking. */
export function DirectionArrow({ direction, frameSide }: DirectionArrowProps): ReactElement {
  const { colors } = useTheme();
  // At the frame's edge, where it does not cover the spot.
  const centerOffset = (frameSide - ARROW_SIZE) / 2;
  const [left, top] = DIRECTIONS[direction].map(
    (sign) => centerOffset + sign * (centerOffset - SPACING.sm),
  );

  return (
    <View aria-hidden style={[styles.arrow, { left, top, backgroundColor: colors.photoScrim }]}>
      <Icon name={HINT_ICONS[direction]} size={SIZES.icon} color="cameraWarning" />
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: {
    position: "absolute",
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    pointerEvents: "none",
  },
});
