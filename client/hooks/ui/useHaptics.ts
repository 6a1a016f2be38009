import * as Haptics from "expo-haptics";

export interface HapticFeedback {
  playSelection: () => void;
  playImpact: () => void;
  playSuccess: () => void;
}

const HAPTIC_FEEDBACK: HapticFeedback = {
  playSelection: () => void Haptics.selectionAsync(),
  playImpact: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function useHaptics(): HapticFeedback {
  return HAPTIC_FEEDBACK;
}
