import type { AccessibilityProps } from "react-native";

import { MOVE_TEXT } from "@/constants/text/common";
import type { Point } from "@/types/geometry";

/** In the normalized coordinates of `point`. */
const STEP = 0.05;

const MOVE_ACTIONS = [
  { name: "moveUp", label: MOVE_TEXT.up, offset: [0, -STEP] },
  { name: "moveDown", label: MOVE_TEXT.down, offset: [0, STEP] },
  { name: "moveLeft", label: MOVE_TEXT.left, offset: [-STEP, 0] },
  { name: "moveRight", label: MOVE_TEXT.right, offset: [STEP, 0] },
];

/** The screen reader's equivalent of tapping a `TapZoomArea` one step away from `point`. */
export function getMoveActionProps(
  [x, y]: Point,
  onMove: (point: Point) => void,
): AccessibilityProps {
  return {
    accessibilityActions: MOVE_ACTIONS.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
      if (action !== undefined) onMove([x + action.offset[0], y + action.offset[1]]);
    },
  };
}
