import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import { usePresence } from "@/hooks/ui/usePresence";
import { useTheme } from "@/hooks/ui/useTheme";

import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { Overlay } from "./Overlay";

const HIDDEN_SCALE = 0.94;

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called for a backdrop tap and the back button. */
  onDismiss: () => void;
  children: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  onDismiss,
  children,
}: DialogProps): ReactElement | null {
  const { colors } = useTheme();
  const { isMounted, progress } = usePresence(isVisible);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [HIDDEN_SCALE, 1]) }],
  }));
  if (!isMounted) return null;

  return (
    <Overlay label={title} onRequestClose={onDismiss}>
      <Backdrop progress={progress} onPress={onDismiss} />
      <View style={styles.container}>
        <Animated.View
          testID="dialog"
          aria-hidden={!isVisible}
          style={[
            styles.panel,
            { backgroundColor: colors.modalSurface, pointerEvents: isVisible ? "auto" : "none" },
            entranceStyle,
          ]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText variant="small" color="textMuted" align="center">
                {message}
              </AppText>
            )}
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.huge,
    pointerEvents: "box-none",
  },
  panel: { flexShrink: 1, width: "100%", maxWidth: SIZES.maxDialogWidth, borderRadius: RADII.card },
  content: { gap: SPACING.sm, padding: SPACING.xxl, paddingBottom: SPACING.lg },
  actions: { gap: SPACING.xs, marginTop: SPACING.md },
});
