import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { dismissOverlays } from "@/hooks/ui/useOverlayDismissal";

/** Opens the spot of a tapped reminder above the current screen, which keeps its unsaved work. */
export function useReminderTaps(): void {
  const { reminderScheduler } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps((spotId) => {
        dismissOverlays();
        navigation.dispatch(StackActions.push("SpotDetail", { spotId }));
      }),
    [navigation, reminderScheduler],
  );
}
