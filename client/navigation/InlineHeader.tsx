import type { NativeStackHeaderProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/hooks/ui/useTheme";

import { HeaderTitle } from "./HeaderTitle";

/** Replaces the native header. Unlike the hook, `SafeAreaView` has no top inset in an iOS sheet. */
export function InlineHeader({ options }: NativeStackHeaderProps): ReactElement {
  const { colors } = useTheme();

  return (
    <SafeAreaView edges={["top"]} style={{ backgroundColor: colors.background }}>
      <View style={styles.bar}>
        {options.headerLeft?.({})}
        <HeaderTitle title={options.title ?? ""} />
        <View style={styles.spacer} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  spacer: { width: SIZES.touchTarget },
});
