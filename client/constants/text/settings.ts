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

export const DELETE_ALL_TEXT = {
  heading: "This cannot be undone",
  message: "Dapple has no account and no server, so only a backup can bring this data back.",
  listTitle: "What is deleted",
  allRecords: "Every spot and photo",
  formatRecords: (spots: string, photos: string): string => `${spots} and ${photos}`,
  details: "Notes and measurements",
  reports: "Reports and reminders",
  settings: "Settings and recovery key",
  keptMessage:
    "Backups and reports that you saved elsewhere stay there, and so does a Pro purchase. To open a backup later, you need your own copy of the recovery key.",
  backUpFirst: "Back up first",
  confirmationWord: "DELETE",
  fieldLabel: "Type DELETE to confirm",
  action: "Delete all data",
} as const;
