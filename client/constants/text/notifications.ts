/** A notification can be read on the lock screen, so it names no spot and no body part. */
export const NOTIFICATION_TEXT = {
  channelName: "Photo reminders",
  title: "Time for a follow-up photo",
  body: "Open Dapple to see what is due.",
  permissionNote: "Notifications are off, so this shows only in Dapple.",
} as const;
