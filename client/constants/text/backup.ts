import { compact } from "es-toolkit";

import type { OmittedPhoto, RestoreCounts, RestoreSummary } from "@/types/backup";

import { formatCount, formatDate, formatDecimal, formatShortDate } from "./formats";

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_LISTED_COUNT = 8;

export const PRIVACY_TEXT = {
  title: "Privacy and data",
  backUp: "Back up",
  restore: "Restore from a backup",
  recoveryKey: "Recovery key",
  deleteAll: "Delete all data",
  formatLastBackup: (lastBackupAt: Date | null, now: Date): string =>
    lastBackupAt === null ? "No backup yet" : `Last backup ${formatShortDate(lastBackupAt, now)}`,
} as const;

export const BACKUP_SUGGESTION_TEXT = {
  firstTitle: "Back up your photos",
  firstMessage: "They are only on this phone",
  laterTitle: "Time for a new backup",
  formatLaterMessage: (lastBackupAt: Date): string =>
    `The last one was on ${formatDate(lastBackupAt)}`,
  dismiss: "Not now",
} as const;

export const RECOVERY_KEY_TEXT = {
  firstTitle: "First, save your recovery key",
  title: "Your recovery key",
  message: "It opens your backups on another phone. Keep it in a password manager, or on paper.",
  copy: "Copy key",
  copied: "Recovery key copied",
  warningTitle: "Nobody can reset this key",
  warningMessage:
    "If you lose both the key and this phone, your backups can never be opened. Do not store it with the backup file.",
  confirmation: "I saved my recovery key",
  continue: "Continue",
  formatGroupLabel: (groupNumber: number, group: string): string =>
    `Group ${groupNumber}: ${[...group].join(" ")}`,
} as const;

export const BACKUP_TEXT = {
  title: "Keep a copy of your history",
  message:
    "Dapple stays out of your phone's cloud backup. It makes one encrypted file instead, and you choose where it goes.",
  contentsTitle: "In this backup",
  details: "Skin areas, notes, visits and settings",
  exclusions: "PDF reports and Pro are not included",
  lockedWithKey: "Locked with your key",
  showKey: "See your recovery key",
  create: "Create backup",
  emptyTitle: "Nothing to back up yet",
  emptyMessage: "Once you add a spot, you can save it with its photos in one encrypted file.",
  addSpot: "Add spot",
  creatingTitle: "Creating your backup",
  keepOpen: "Keep Dapple open.",
  readyTitle: "Your backup is ready",
  readyMessage:
    "Save it somewhere other than this phone, such as a cloud drive or your computer. Only your recovery key opens it.",
  share: "Save backup file",

  shareTitle: "Save your Dapple backup",
  askTitle: "Did you save the file?",
  askMessage: "Dapple cannot see where it went, so the backup counts only once you confirm.",
  confirmSaved: "Yes, I saved it",
  shareAgain: "No, try again",
  saved: "Backup saved",
  omissionsTitle: "Left out, because already missing or damaged",
  formatOmittedPhoto: ({ name, takenOn }: OmittedPhoto): string =>
    `${name}: the photo of ${formatDate(takenOn)}.`,
  formatOmissions: (lines: string[]): string =>
    `${formatList(lines, "\n")}\nKeep your older backups, which may still have them.`,
  formatContents: (spotCount: number, photoCount: number): string =>
    `${formatCount(spotCount, "spot")}, ${formatCount(photoCount, "photo")}`,
  formatFileTitle: (createdAt: Date): string => `Backup of ${formatDate(createdAt)}`,
  formatFileSize: (byteCount: number): string =>
    `Encrypted, ${formatDecimal(Math.max(byteCount / BYTES_PER_MEGABYTE, 0.1), 1)} MB`,
  formatProgress: (completedCount: number, totalCount: number): string =>
    `${formatDecimal(completedCount, 0)} of ${formatCount(totalCount, "photo")}. Keep Dapple open.`,
} as const;

export const UNSAVED_BACKUP_TEXT = {
  title: "Leave without a saved backup?",
  message: "It counts only once you have saved the file and confirmed it here.",
  confirmLabel: "Leave",
  cancelLabel: "Stay",
} as const;

export const RESTORE_TEXT = {
  title: "Bring your history back",
  message: "Restoring adds what is missing. You see what it will change before anything is saved.",
  requirementsTitle: "What you need",
  file: "Your backup file",
  fileDetail: "Its name ends in .dapple",
  key: "Your recovery key",
  keyDetail: "Unless this phone already has it",
  choose: "Choose backup file",
  chooseAnother: "Choose another file",
  keyTitle: "Enter your recovery key",
  keyMessage: "You saved it when you made your first backup.",
  keyLabel: "Recovery key",
  keyPlaceholder: "Type or paste your key",
  keyHint: "8 groups of 4 characters. Capitals, spaces and dashes do not matter.",
  continue: "Continue",

  previewTitle: "Ready to restore",
  previewAddedTitle: "Will be added",
  deletedNote: "This includes anything that you have deleted since the backup.",
  differingTitle: "Stays as on this phone",
  formatDiffering: (names: string[]): string =>
    `The backup has other details or notes for ${formatList(names, ", ")}.`,
  pausedTitle: "Paused in the free version",
  formatPaused: (labels: string[]): string =>
    `Only your three oldest active spots take new photos, which leaves out ${formatList(labels, ", ")}. Nothing is deleted.`,
  formatTotals: ({ backupCreatedAt, totals }: RestoreSummary): string =>
    `Your backup of ${formatDate(backupCreatedAt)} holds ${compact([formatCount(totals.spotCount, "spot"), formatCount(totals.photoCount, "photo"), totals.zoneCount > 0 && formatCount(totals.zoneCount, "skin area")]).join(", ")}.`,
  restore: "Restore",
  phaseTitles: {
    checking: "Checking your backup",
    restoring: "Restoring your backup",
    comparing: "Comparing photos",
  },
  cancelled: "Restore cancelled. Nothing was changed.",
  doneTitle: "Backup restored",
  unchangedTitle: "Nothing to add",
  addedTitle: "Added to this phone",
  preferences: "Your settings",
  appLock: "App lock, turned on",
  formatDoneMessage: (createdAt: Date): string => `From your backup of ${formatDate(createdAt)}.`,
} as const;

export const RESTORE_COUNT_TEXT: Record<keyof RestoreCounts, (count: number) => string> = {
  spotCount: (count) => formatCount(count, "spot"),
  photoCount: (count) => formatCount(count, "photo"),
  repairedPhotoCount: (count) => `${formatCount(count, "missing photo")} put back`,
  repairedRecordCount: (count) => `${formatCount(count, "damaged record")} put back`,
  zoneCount: (count) => formatCount(count, "skin area"),
  zonePhotoCount: (count) => formatCount(count, "skin area photo"),
  visitCount: (count) => formatCount(count, "clinician visit"),
  pinCount: (count) => formatCount(count, "body map pin"),
  symptomCount: (count) => formatCount(count, "symptom"),
};

export const KEY_ERROR_TEXT = {
  tooShort: "This is too short. A key has 8 groups of 4 characters.",
  tooLong: "This is too long. A key has 8 groups of 4 characters.",
  mistyped: "There is a typo. Check each group against the key that you saved.",
  wrongKey:
    "This key belongs to a different backup. Use the one from the phone that made this file.",
} as const;

function formatList(items: string[], separator: string): string {
  const hiddenCount = items.length - MAX_LISTED_COUNT;
  return compact([
    ...items.slice(0, MAX_LISTED_COUNT),
    hiddenCount > 0 && `and ${hiddenCount} more`,
  ]).join(separator);
}
