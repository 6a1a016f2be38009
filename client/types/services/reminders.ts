import type { PermissionStatus } from "./imaging";

/** One notification, which stands for everything that is due at `fireAt`. */
export interface ScheduledReminder {
  id: string;
  fireAt: Date;
}

export interface ReminderScheduler {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The pending reminders. */
  listReminders(): Promise<ScheduledReminder[]>;
  /** Replaces the reminder with the same `id`. `fireAt` must be in the future. */
  scheduleReminder(reminder: ScheduledReminder): Promise<void>;
  /** Cancels a pending reminder, or dismisses a displayed one. */
  cancelReminder(reminderId: string): Promise<void>;
  /** Leaves the pending reminders scheduled. */
  dismissDisplayedReminders(): Promise<void>;
  cancelAllReminders(): Promise<void>;
  /** Also delivers the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (reminderId: string) => void): () => void;
}
