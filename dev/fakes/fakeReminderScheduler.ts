import { sortBy } from "es-toolkit";

import type { Clock, ReminderScheduler, ScheduledReminder } from "@/types/services";

import { createFakePermission, type FakePermission } from "./fakePermission";

export interface FakeReminderScheduler extends ReminderScheduler {
  permission: FakePermission;
  /** The reminders that have fired and have not been tapped or dismissed, oldest first. */
  listDisplayedReminders(): ScheduledReminder[];
  /** With no subscriber, the tap is kept for the next one, like a tap that launches the app. */
  tapReminder(reminderId: string): void;
}

export function createFakeReminderScheduler(clock: Clock): FakeReminderScheduler {
  const permission = createFakePermission();
  const reminders = new Map<string, ScheduledReminder>();
  const tapListeners = new Set<(reminderId: string) => void>();
  let launchReminderId: string | null = null;

  function listByState(hasFired: boolean): ScheduledReminder[] {
    const now = clock.getNow();
    const matches = [...reminders.values()].filter(({ fireAt }) => fireAt <= now === hasFired);
    return sortBy(matches, [({ fireAt }) => fireAt.getTime()]);
  }

  return {
    permission,
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    listReminders: async () => listByState(false),
    listDisplayedReminders: () => listByState(true),
    async scheduleReminder({ id, fireAt }) {
      if (fireAt <= clock.getNow()) {
        throw new RangeError(`fireAt must be in the future, got fireAt=${fireAt.toISOString()}`);
      }
      reminders.set(id, { id, fireAt });
    },
    async cancelReminder(reminderId) {
      reminders.delete(reminderId);
    },
    async dismissDisplayedReminders() {
      for (const { id } of listByState(true)) reminders.delete(id);
    },
    cancelAllReminders: async () => reminders.clear(),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const reminderId = launchReminderId;
      launchReminderId = null;
      if (reminderId !== null) void Promise.resolve(reminderId).then(listener);
      return () => tapListeners.delete(listener);
    },
    tapReminder(reminderId) {
      reminders.delete(reminderId);
      if (tapListeners.size === 0) launchReminderId = reminderId;
      for (const listener of tapListeners) listener(reminderId);
    },
  };
}
