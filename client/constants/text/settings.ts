export const SETTINGS_TEXT = {
  proSection: "Dapple Pro",
  proActive: "Pro is active",
  freeVersion: "Free version",
  formatSpotUsage: (activeCount: number, limit: number): string =>
    activeCount > limit
      ? `${activeCount} active spots, ${limit} take new photos`
      : `${activeCount} of ${limit} active spots used`,
  remindersSection: "Reminders",
  reminderTime: "Time of day",
  notificationsOff: "Notifications are off",
  notificationsOffSubtitle:
    "Turn them on in your phone's settings. Due spots still show in Dapple.",
  cameraSection: "Camera",
  liveHints: "Live hints",
  liveHintsSubtitle: "Turn off if your phone makes a shutter sound while you aim",
  aboutSection: "About",
  version: "Version",
} as const;

export const HIBERNATION_TEXT = {
  title: "Keep reminders working",
  subtitle: "Android stops them if you leave Dapple unopened for a few months",
  message:
    "On Dapple's page in your phone's settings, turn off “Pause app activity if unused”. Some phones call it “Manage app if unused” or “Remove permissions and free up space”.",
  confirmLabel: "Open Settings",
} as const;
