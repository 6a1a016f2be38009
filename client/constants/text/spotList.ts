export const SPOT_LIST_TEXT = {
  newSpot: "New spot",
  addSpot: "Add spot",
  restore: "Restore from a backup",
  filterLabel: "Show spots",
  active: "Active",
  archived: "Archived",
  noSpotsTitle: "No spots yet",
  noSpotsMessage: "Take a first photo today, and you will have something to compare with later.",
  noActiveTitle: "No active spots",
  noActiveMessage:
    "All of your spots are archived. Add a new one, or bring one back from Archived.",
  noArchivedTitle: "Nothing archived",
  noArchivedMessage:
    "Archive a spot that you no longer follow. Its photos and notes are kept here.",
  noPhotos: "No photos yet",
  takeFirstPhoto: "Take first photo",
  formatTakeFirstPhotoLabel: (label: string): string => `Take first photo of ${label}`,
  overdue: "Overdue",
  formatLastPhoto: (date: string): string => `Last photo ${date}`,
  formatNextReminder: (date: string): string => `Next reminder ${date}`,
  formatEarlierWarning: (level: string, date: string): string => `${level} on ${date}`,
} as const;
