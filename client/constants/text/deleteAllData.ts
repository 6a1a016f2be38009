export const DELETE_ALL_TEXT = {
  heading: "This cannot be undone",
  message:
    "Dapple has no account and no server, so only a backup can bring your spots and photos back. A backup holds no reports.",
  listTitle: "What is deleted",
  allRecords: "Every spot and photo",
  formatRecords: (spots: string, photos: string): string => `${spots} and ${photos}`,
  details: "Skin areas, notes and measurements",
  reports: "Reports and reminders",
  settings: "Settings and recovery key",
  keptMessage: "Backups and reports that you saved elsewhere stay there, and you keep Pro.",
  keyTitle: "Save your recovery key first",
  keyMessage: "It is deleted too. Without your own copy, no backup can be opened again.",
  showKey: "See my recovery key",
  backUpFirst: "Back up first",
  confirmationWord: "DELETE",
  fieldLabel: "Type DELETE to confirm",
  action: "Delete all data",
} as const;
