import type { AccessibilityProps } from "react-native";

import { LOCATION_PHOTO_TEXT } from "@/constants/text/locationPhoto";
import type { Point } from "@/types/geometry";

/** Of the photo's width or height. */
const STEP = 0.05;
const CENTER: Point = [0.5, 0.5];

const MOVE_ACTIONS = [
  { name: "moveUp", label: LOCATION_PHOTO_TEXT.moveMarker.up, offset: [0, -STEP] },
  { name: "moveDown", label: LOCATION_PHOTO_TEXT.moveMarker.down, offset: [0, STEP] },
  { name: "moveLeft", label: LOCATION_PHOTO_TEXT.moveMarker.left, offset: [-STEP, 0] },
  { name: "moveRight", label: LOCATION_PHOTO_TEXT.moveMarker.right, offset: [STEP, 0] },
];

/** The screen reader's equivalent of tapping the photo. A missing marker starts at the center. */
export function getMarkerActionProps(
  marker: Point | null,
  onChange: (marker: Point) => void,
): AccessibilityProps {
  const [x, y] = marker ?? CENTER;

  return {
    accessibilityActions: MOVE_ACTIONS.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
      if (action !== undefined) onChange([x + action.offset[0], y + action.offset[1]]);
    },
  };
}
