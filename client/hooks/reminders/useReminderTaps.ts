import { StackActions, useNavigation } from "@react-navigation/native";
import { isEqual } from "es-toolkit";
import { useEffect, useEffectEvent } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { dismissOverlays } from "@/hooks/ui/useOverlayDismissal";
import { useToast } from "@/hooks/ui/useToast";
import { findReminderTarget } from "@/lib/operations/reminders/findReminderTarget";
import type { RootStackParamList } from "@/types/navigation";
import type { ItemReference } from "@/types/skinCheck";

interface Destination {
  name: keyof RootStackParamList;
  params?: object;
}

/**
 * Opens the screen of a tapped reminder above the current one, which keeps its unsaved work. If the
 * stack already has that screen, returns to it. Must be called in a screen of the root stack.
 */
export function useReminderTaps(): void {
  const services = useServices();
  const navigation = useNavigation();
  const { showError } = useToast();

  function openDestination({ name, params }: Destination): void {
    const routes = navigation.getState()?.routes ?? [];
    const index = routes.findLastIndex(
      (route) => route.name === name && isEqual(route.params, params),
    );
    const popCount = routes.length - 1 - index;
    dismissOverlays();
    if (index === -1) navigation.dispatch(StackActions.push(name, params));
    else if (popCount > 0) navigation.dispatch(StackActions.pop(popCount));
  }

  const handleTap = useEffectEvent((reminderId: string) => {
    findReminderTarget(services, reminderId).then(getDestination).then(openDestination, showError);
  });

  useEffect(
    () => services.reminderScheduler.subscribeToTaps((reminderId) => handleTap(reminderId)),
    [services],
  );
}

function getDestination(target: ItemReference | null): Destination {
  if (target?.kind === "spot") return { name: "SpotDetail", params: { spotId: target.id } };
  if (target?.kind === "zone") return { name: "Zone", params: { zoneId: target.id } };
  return { name: "SkinCheck" };
}
