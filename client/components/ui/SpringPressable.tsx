import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { MOTION, OPACITY } from "@/constants/theme";
import { useDoubleTapGuard } from "@/hooks/ui/useDoubleTapGuard";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type InheritedProps = Omit<
  PressableProps,
  "style" | "children" | "disabled" | `onPress${"In" | "Out"}`
>;

interface SpringPressableProps extends InheritedProps {
  "aria-label": string;
  isDisabled?: boolean;
  /** Quick presses each count, as on a stepper. A button otherwise acts once on a double tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function SpringPressable({
  isDisabled = false,
  isRepeatable = false,
  role = "button",
  onPress,
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const { pointerEvents, recordTap } = useDoubleTapGuard();
  const pressProgress = useSharedValue(0);
  const restingOpacity = isDisabled ? OPACITY.disabled : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - OPACITY.pressed)),
    transform: [{ scale: 1 - pressProgress.get() * (1 - MOTION.pressedScale) }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPress={(event) => {
        recordTap(event, role === "button" && !isRepeatable);
        onPress?.(event);
      }}
      disabled={isDisabled}
      onPressIn={() => pressProgress.set(withSpring(1, MOTION.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, MOTION.spring))}
      style={[style, pointerEvents && { pointerEvents }, pressStyle]}
    />
  );
}
