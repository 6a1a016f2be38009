import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { MOVE_TEXT } from "@/constants/text/common";
import { SPACING } from "@/constants/theme";
import type { Point } from "@/types/geometry";

const MOVE_BUTTONS: { icon: IconName; label: string; direction: Point }[] = [
  { icon: "arrow-left", label: MOVE_TEXT.left, direction: [-1, 0] },
  { icon: "arrow-up", label: MOVE_TEXT.up, direction: [0, -1] },
  { icon: "arrow-down", label: MOVE_TEXT.down, direction: [0, 1] },
  { icon: "arrow-right", label: MOVE_TEXT.right, direction: [1, 0] },
];

interface AdjustmentControlsProps {
  /** Receives a unit vector in screen directions. */
  onMove: (direction: Point) => void;
  /** Shown beside the arrows. */
  children: ReactNode;
}

/** The equivalent of the gestures for a screen reader, and a way to make fine adjustments. */
export function AdjustmentControls({ onMove, children }: AdjustmentControlsProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.group}>
        {MOVE_BUTTONS.map(({ icon, label, direction }) => (
          <IconButton
            key={label}
            isRepeatable
            icon={icon}
            label={label}
            fill="surface"
            onPress={() => onMove(direction)}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

interface ResizeButtonsProps {
  labels: { smaller: string; larger: string };
  /** The factor of one press of the larger button. */
  factor: number;
  isDisabled?: boolean;
  onResize: (factor: number) => void;
}

export function ResizeButtons({
  labels,
  factor,
  isDisabled,
  onResize,
}: ResizeButtonsProps): ReactElement {
  const buttonProps = { fill: "surface", isRepeatable: true, isDisabled } as const;

  return (
    <View style={styles.group}>
      <IconButton
        {...buttonProps}
        icon="minus"
        label={labels.smaller}
        onPress={() => onResize(1 / factor)}
      />
      <IconButton
        {...buttonProps}
        icon="plus"
        label={labels.larger}
        onPress={() => onResize(factor)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: SPACING.xs },
  group: { flexDirection: "row", gap: SPACING.xs },
});
