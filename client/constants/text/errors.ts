import { MAX_IMPORT_MEGAPIXELS, MIN_IMPORT_SIDE_PX } from "@/constants/thresholds";
import { AppError, type AppErrorCode } from "@/types/errors";

export interface ErrorText {
  title: string;
  message: string;
}

const NOTHING_RESTORED = "Nothing on this phone was changed.";

export const ERROR_TEXT: Record<AppErrorCode, ErrorText> = {
  storageFull: {
    title: "Not enough space",
    message: "Free up some space on your phone, then try again. Nothing was lost.",
  },
  fileMissing: { title: "File missing", message: "This file is no longer on your phone." },
  recordMissing: { title: "No longer here", message: "This was deleted from Dapple." },
  recordChanged: { title: "This spot just changed", message: "Nothing was saved. Try again." },
  recordDamaged: {
    title: "A record is damaged",
    message: "Nothing was deleted. Try again, or restore a backup.",
  },
  databaseEmpty: {
    title: "Your records are missing",
    message:
      "Your photos are still on this phone, but the spots that they belong to could not be found.",
  },
  databaseUnreadable: {
    title: "Your records did not open",
    message: "Nothing was changed or deleted. Try again, or restart your phone.",
  },
  databaseTooNew: {
    title: "Update Dapple",
    message:
      "Your records were saved by a newer version. They are untouched, and will open once you update.",
  },
  imageTooSmall: {
    title: "This image is too small",
    message: `Choose one that is at least ${MIN_IMPORT_SIDE_PX} pixels on its short side.`,
  },
  imageTooLarge: {
    title: "This image is too large",
    message: `Choose one of ${MAX_IMPORT_MEGAPIXELS} megapixels or fewer.`,
  },
  imageUnreadable: {
    title: "This image did not open",
    message: "The file may be damaged, or in a format that Dapple cannot read. Try another photo.",
  },
  photoDuplicate: {
    title: "Already in this spot",
    message: "This spot already has that picture. Choose another one.",
  },
  dateInFuture: { title: "That date is in the future", message: "Choose today or an earlier day." },
  cameraFailed: {
    title: "The camera did not respond",
    message: "Try again, or choose a photo that you already have.",
  },
  storeUnavailable: {
    title: "Store unavailable, try again later",
    message: "Everything else in Dapple works without a connection.",
  },
  purchaseCancelled: { title: "Purchase cancelled", message: "You were not charged." },
  purchaseRefused: {
    title: "The store declined the purchase",
    message: "Check your payment method in the store, then try again.",
  },
  reportTooLarge: {
    title: "Too much for one report",
    message: "Choose fewer spots or photos, or make several reports.",
  },
  printFailed: {
    title: "The PDF could not be made",
    message: "Try again, or choose fewer photos.",
  },
  shareFailed: { title: "Sharing did not open", message: "Nothing left your phone. Try again." },
  recoveryKeyMalformed: {
    title: "That is not a recovery key",
    message: "Check for a missing or mistyped character.",
  },
  backupWrongKey: {
    title: "That key does not open this backup",
    message: `Use the recovery key from the phone that made it. ${NOTHING_RESTORED}`,
  },
  backupNotRecognized: {
    title: "This is not a Dapple backup",
    message: `Choose a file that ends in .dapple. ${NOTHING_RESTORED}`,
  },
  backupTooNew: {
    title: "This backup needs a newer Dapple",
    message: `Update the app, then restore it. ${NOTHING_RESTORED}`,
  },
  backupTruncated: {
    title: "This backup is incomplete",
    message: `The file ends early, so it may not have finished copying. ${NOTHING_RESTORED}`,
  },
  backupAltered: {
    title: "This backup is damaged",
    message: `The file was changed after it was made. Try another copy. ${NOTHING_RESTORED}`,
  },
  backupRecordTooLarge: {
    title: "Part of this backup is too large",
    message: `Dapple never writes a part of that size, so the file is damaged. ${NOTHING_RESTORED}`,
  },
  cancelled: { title: "Cancelled", message: NOTHING_RESTORED },
};

const UNEXPECTED_ERROR_TEXT: ErrorText = {
  title: "Something went wrong",
  message: "Your saved spots and photos are unchanged. Try again.",
};

export function getErrorText(error: unknown): ErrorText {
  return error instanceof AppError ? ERROR_TEXT[error.code] : UNEXPECTED_ERROR_TEXT;
}
