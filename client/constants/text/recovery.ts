import { uniq } from "es-toolkit";

import type { DamagedRecord } from "@/types/recovery";

import { formatCount } from "./formats";

const RECORD_NAMES: Record<string, string | undefined> = {
  spots: "This spot",
  photos: "A photo",
  symptoms: "A symptom",
  visits: "A clinician visit",
  reports: "A saved report",
  settings: "Your settings",
  zones: "A skin area",
  zonePhotos: "A skin area photo",
  marks: "A mark to check",
  spotLocations: "A spot's location",
};

const FIELD_NAMES: Record<string, string | undefined> = {
  label: "name",
  name: "name",
  bodyArea: "body area",
  side: "side",
  notes: "notes",
  note: "note",
  pin: "body map pin",
  status: "archived state",
  reminderMonths: "reminder",
  takenAt: "date",
  takenOn: "date",
  sizeReference: "scale",
  edits: "crop",
  kind: "kind",
};

export const RECOVERY_TEXT = {
  fallbackName: "Unnamed",
  restore: "Restore from a backup",
  startOver: "Start over",
  recover: "Restore or start over",
  setAsideMessage:
    "Dapple sets the damaged records and your photos aside, and starts empty. The photos stay on this phone, under Settings, until you delete them.",
  restoreTitle: "Restore from a backup?",
  startOverTitle: "Start over?",
  continue: "Set aside and continue",
  authenticationPrompt: "Confirm that this is your phone",

  formatDamageTitle: (recordCount: number): string =>
    `${formatCount(recordCount, "record")} ${recordCount === 1 ? "was" : "were"} damaged`,
  damageMessage: "Everything else is intact.",
  review: "Review",
  damageExplanation:
    "Dapple kept everything that it could read. A backup from before the damage can bring back the rest.",
  noDamageTitle: "Nothing is damaged",
  noDamageMessage: "Every record on this phone can be read.",
  openSpot: "Open or delete spot",
  keep: "Keep as it is",
  deleteReport: "Delete report",
  formatDamage: ({ tableName, columnNames, isRemoved }: DamagedRecord): string => {
    const recordName = RECORD_NAMES[tableName] ?? "A record";
    if (isRemoved) return `${recordName} could not be read.`;
    const fieldNames = uniq(columnNames.map((name) => FIELD_NAMES[name] ?? "some details"));
    return `${recordName} lost: ${fieldNames.join(", ")}.`;
  },

  setAside: "Set-aside photos",
  setAsideExplanation:
    "These photos outlived their records. Tap one to save a copy, which you can import into a spot.",
  formatPhotoLabel: (photoNumber: number): string => `Save a copy of photo ${photoNumber}`,
  /** Followed by today's date, because the photo's own is lost. */
  photoName: "Set-aside photo saved",
  noPhotosTitle: "No set-aside photos",
  noPhotosMessage: "Photos appear here only after their records were damaged.",
  deleteSetAside: "Delete them all",
  deleteTitle: "Delete the set-aside photos?",
  deleteMessage: "Any that your spots and backups do not hold are lost. This cannot be undone.",
  deleteConfirm: "Delete",
} as const;
