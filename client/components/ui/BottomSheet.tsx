import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { COMMON_TEXT } from "@/constants/text/common";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { ControlFillContext } from "@/contexts/ControlFillContext";
import { useOverlayDismissal } from "@/hooks/ui/useOverlayDismissal";
import { usePresence } from "@/hooks/ui/usePresence";
import { useTheme } from "@/hooks/ui/useTheme";

import { AppText } from "./AppText";
import { Backdrop } from "./Backdrop";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";

const DRAG_ACTIVATION_DISTANCE = 10;
const DRAG_CLOSE_DISTANCE = 80;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Pinned below the scrolling children. */
  footer?: ReactNode;
  /** False gives the children the whole area with no padding, for a list that scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function BottomSheet(props: BottomSheetProps): ReactElement | null {
  const { isMounted, progress } = usePresence(props.isVisible);
  useOverlayDismissal(props.isVisible, props.onClose);
  if (!isMounted) return null;

  return (
    <Overlay label={props.title} onRequestClose={props.onClose}>
      <Backdrop progress={progress} onPress={props.onClose} />
      <SheetPanel {...props} progress={progress} />
    </Overlay>
  );
}

function SheetPanel({
  isVisible,
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
  progress,
}: BottomSheetProps & { progress: SharedValue<number> }): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const dragDistance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - progress.get()) * 100}%` as const },
      { translateY: dragDistance.get() },
    ],
  }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onChange((event) => dragDistance.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DRAG_CLOSE_DISTANCE) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={[styles.container, { paddingTop: insets.top + SPACING.xxl }]}
    >
      <Animated.View
        testID="sheet"
        aria-hidden={!isVisible}
        style={[
          styles.panel,
          {
            backgroundColor: colors.modalSurface,
            paddingBottom: Math.max(insets.bottom, SPACING.lg),
            pointerEvents: isVisible ? "auto" : "none",
          },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <AppText role="heading" variant="subheading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="x" label={COMMON_TEXT.close} color="textMuted" onPress={onClose} />
          </View>
        </GestureDetector>
        <ControlFillContext value={isDark ? "surfaceRaised" : "surface"}>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </ControlFillContext>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: SIZES.maxSheetWidth,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});
