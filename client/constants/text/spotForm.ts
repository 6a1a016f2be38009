import { formatCount } from "./formats";

export const SPOT_FORM_TEXT = {
  label: "Name",
  labelPlaceholder: "e.g. Left shoulder mole",
  bodyArea: "Body area",
  bodyAreaPlaceholder: "Choose an area",
  side: "Side",
  sideHint: "Your own left and right.",
  reminder: "Reminder",
  reminderHint: "Counted from the latest photo.",
  notes: "Notes",
  notesPlaceholder: "Anything worth remembering",
  pinClearedTitle: "Pin removed",
  pinClearedMessage: "It was in a different place from the area and side that you chose.",
  undo: "Undo",
  deleteSpot: "Delete spot",
  deleteConfirm: "Delete",
  spotDeleted: "Spot deleted",
  formatDeleteTitle: (label: string): string => `Delete “${label}”?`,
  formatDeleteMessage: (photoCount: number): string =>
    `This removes the spot with its ${photoCount > 0 ? `${formatCount(photoCount, "photo")}, ` : ""}notes and reminder, and any saved reports that include it. This cannot be undone.`,
} as const;

export const SPOT_FORM_TITLES = {
  NewSpot: "New spot",
  EditSpot: "Edit spot",
} as const;
