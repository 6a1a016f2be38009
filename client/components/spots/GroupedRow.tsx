import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { ControlFillContext } from "@/contexts/ControlFillContext";
import { useTheme } from "@/hooks/ui/useTheme";
import type { GroupPosition } from "@/lib/rules/spots/spotGroups";

const ONLY_ROW: GroupPosition = { isFirst: true, isLast: true };

interface GroupedRowProps {
  /** Without it, the row is a card of its own. */
  groupPosition?: GroupPosition;
  children: ReactNode;
}

/** One slice of a card. It cancels the gap that a list or a screen leaves above it. */
export function GroupedRow({ groupPosition = ONLY_ROW, children }: GroupedRowProps): ReactElement {
  const { colors, controlFill } = useTheme();
  const { isFirst, isLast } = groupPosition;

  return (
    <View
      style={[
        { backgroundColor: controlFill },
        isFirst ? styles.first : styles.following,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      <ControlFillContext value="surfaceRaised">{children}</ControlFillContext>
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADII.row, borderTopRightRadius: RADII.row },
  following: { marginTop: -SPACING.md },
  last: { borderBottomLeftRadius: RADII.row, borderBottomRightRadius: RADII.row },
  divider: { height: 1, marginHorizontal: SPACING.md },
});
