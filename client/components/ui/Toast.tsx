import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import type { ToastMessage } from "@/contexts/ToastContext";
import { usePresence } from "@/hooks/ui/usePresence";
import { useTheme } from "@/hooks/ui/useTheme";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** Keeps the header's Back and Close buttons visible. */
const HEADER_CLEARANCE = SIZES.touchTarget + SPACING.xl;

interface ToastProps {
  message: ToastMessage;
  isVisible: boolean;
}

export function Toast({ message, isVisible }: ToastProps): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isMounted, progress } = usePresence(isVisible);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SPACING.lg }],
  }));
  if (!isMounted) return null;

  const backgroundColor = message.isError ? colors.destructive : colors.textPrimary;
  const toast = (
    <View testID="toast" style={[styles.container, { top: insets.top + HEADER_CLEARANCE }]}>
      <Animated.View style={[styles.toast, { backgroundColor }, entranceStyle]}>
        <Icon name={message.isError ? "alert-circle" : "info"} color="background" />
        <View style={styles.text}>
          <AppText variant="smallStrong" color="background">
            {message.text}
          </AppText>
          {message.detail !== undefined && (
            <AppText variant="small" color="background">
              {message.detail}
            </AppText>
          )}
        </View>
      </Animated.View>
    </View>
  );

  // An iOS modal screen is a separate view controller, above the root view.
  if (Platform.OS !== "ios") return toast;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    minHeight: SIZES.input,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.row,
  },
  text: { flexShrink: 1 },
});
