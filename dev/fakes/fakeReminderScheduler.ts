import type { Clock, ReminderScheduler } from "@/types/services";

import { createFakePermission, type FakePermission } from "./fakePermission";

export interface FakeReminderScheduler extends ReminderScheduler {
  permission: FakePermission;
  /** With no subscriber, the tap is kept for the next one, like a tap that launches the app. */
  tapReminder(spotId: string): void;
}

export function createFakeReminderScheduler(clock: Clock): FakeReminderScheduler {
  const permission = createFakePermission();
  const fireTimes = new Map<string, Date>();
  const tapListeners = new Set<(spotId: string) => void>();
  let launchSpotId: string | null = null;

  return {
    permission,
    getPermission: permission.getPermission,
    requestPermission: permission.requestPermission,
    async listReminders() {
      const reminders = Array.from(fireTimes, ([spotId, fireAt]) => ({ spotId, fireAt }));
      // The system drops a trigger once it has fired.
      return reminders.filter(({ fireAt }) => fireAt > clock.getNow());
    },
    async scheduleReminder({ spotId, fireAt }) {
      if (fireAt <= clock.getNow()) {
        throw new RangeError(`fireAt must be in the future, got fireAt=${fireAt.toISOString()}`);
      }
      fireTimes.set(spotId, fireAt);
    },
    async cancelReminder(spotId) {
      fireTimes.delete(spotId);
    },
    cancelAllReminders: async () => fireTimes.clear(),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const spotId = launchSpotId;
      launchSpotId = null;
      if (spotId !== null) void Promise.resolve(spotId).then(listener);
      return () => tapListeners.delete(listener);
    },
    tapReminder(spotId) {
      if (tapListeners.size === 0) launchSpotId = spotId;
      for (const listener of tapListeners) listener(spotId);
    },
  };
}
