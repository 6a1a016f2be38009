import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { RADII, SIZES } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";
import type { DirectionHint } from "@/types/capture";
import type { Point } from "@/types/geometry";

import { HINT_ICONS } from "./HintBanner";

const ARROW_SIZE = 44;
/** From the frame's center, in frame sides: between the target and the caption. */
const ARROW_DISTANCE = 0.28;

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
  const [left, top] = DIRECTIONS[direction].map(
    (sign) => (0.5 + sign * ARROW_DISTANCE) * frameSide - ARROW_SIZE / 2,
  );

  return (
    <View aria-hidden style={[styles.arrow, { left, top, backgroundColor: colors.photoScrim }]}>
      <Icon name={HINT_ICONS[direction]} size={SIZES.iconLarge} color="cameraWarning" />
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
