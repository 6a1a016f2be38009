import notifee, { EventType, type Event } from "@notifee/react-native";
import { once } from "es-toolkit";
import { Platform } from "react-native";

import type { ReminderScheduler } from "@/types/services";

/**
 * Must run at startup: Notifee drops an event that has no handler, and iOS delivers the tap that
 * launched the app as an event. A tap that precedes the first subscriber is kept for it.
 */
export function registerTapHandlers(): ReminderScheduler["subscribeToTaps"] {
  const listeners = new Set<(reminderId: string) => void>();
  let pendingReminderId: string | null = null;

  function deliverTap(reminderId: string): void {
    pendingReminderId = listeners.size === 0 ? reminderId : null;
    for (const listener of listeners) listener(reminderId);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification?.id) deliverTap(detail.notification.id);
  }

  // Android can start the process without an activity, so the read waits for a subscriber.
  const readLaunchTap = once(async (): Promise<void> => {
    if (Platform.OS !== "android") return;
    const initialNotification = await notifee.getInitialNotification();
    pendingReminderId = initialNotification?.notification.id ?? pendingReminderId;
  });

  async function deliverPendingTap(): Promise<void> {
    await readLaunchTap();
    if (pendingReminderId !== null) deliverTap(pendingReminderId);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return (listener) => {
    listeners.add(listener);
    void deliverPendingTap();
    return () => listeners.delete(listener);
  };
}
