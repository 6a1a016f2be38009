import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useHaptics } from "@/hooks/ui/useHaptics";
import { useTheme } from "@/hooks/ui/useTheme";

import { AppText } from "./AppText";
import { SpringPressable } from "./SpringPressable";

interface SegmentedControlProps<Value extends string | number> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, controlFill } = useTheme();
  const { playSelection } = useHaptics();

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: controlFill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => {
              playSelection();
              onChange(option.value);
            }}
            style={[styles.segment, options.length <= 2 && styles.equalSegment]}
          >
            <View style={[styles.fill, isSelected && { backgroundColor: colors.accent }]}>
              <AppText
                variant="smallStrong"
                color={isSelected ? "onAccent" : "textPrimary"}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", paddingHorizontal: SPACING.xs, borderRadius: RADII.input },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
  },
  equalSegment: { flexBasis: 0 },
  fill: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.small,
  },
});
