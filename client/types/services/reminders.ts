import type { PermissionStatus } from "./imaging";

/** A spot has at most one reminder, whose notification id is `spotId`. */
export interface ScheduledReminder {
  spotId: string;
  fireAt: Date;
}

export interface ReminderScheduler {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listReminders(): Promise<ScheduledReminder[]>;
  /** Replaces the spot's reminder. `fireAt` must be in the future. */
  scheduleReminder(reminder: ScheduledReminder): Promise<void>;
  /** Cancels the spot's pending reminder and dismisses its displayed notification. */
  cancelReminder(spotId: string): Promise<void>;
  cancelAllReminders(): Promise<void>;
  /** Also delivers the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (spotId: string) => void): () => void;
}
