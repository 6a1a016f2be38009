import type { QualityProblem } from "@/types/photo";

import { getReasonText } from "./attention";

export const REVIEW_TEXT = {
  photoLabel: "Your new photo",
  contourLabel: "Outline of the spot",
  measuring: "Measuring…",
  crop: "Crop",
  outline: "Outline",
  addScale: "Add scale",
  editScale: "Edit scale",
  retake: "Retake",
  chooseAnother: "Choose another photo",
  baseline: "Baseline",
  baselineLabel: "Baseline photo",

  firstPhotoTitle: "First photo, nothing to compare yet",
  firstPhotoMessage:
    "It becomes this spot's baseline. If the spot is new or worries you, see a clinician now.",
  qualityTitle: "This photo could be better",
  plainSkinTitle: "Little pattern on this skin",
  plainSkinMessage:
    "Dapple checks distance by the skin around the spot. Zoom out to show more of it, or include a coin in every photo of this spot.",
  distanceChecked: "Distance and light were checked.",
  distanceCheckedByScale: "Distance was checked with the coin or ruler in both photos.",
  /** Says to save first, because Retake discards the photo that shows the change. */
  warningAdvice:
    "Save this photo, then take another to confirm. Consider showing this spot to a clinician.",
  borderTrendExplanation:
    "Whether the outline is getting more or less irregular across this spot's photos.",
  correctionOutsideCrop: "Your outline is outside this crop, so the automatic one is used.",

  date: "Date taken",
  dateQuestion: "When was this photo taken?",
  datePlaceholder: "Choose a date",
  dateMissingHint: "This file has no date, so Dapple needs it from you.",
  dateFromFileNameHint: "From the file's name. Check that it is the day the photo was taken.",
  dateRequired: "Choose the date this photo was taken.",
  note: "Note",
  notePlaceholder: "Add a note",
  symptomsTitle: "Noticed anything?",
  comparing: "Comparing photos again",
} as const;

export function getQualityProblemText(problem: QualityProblem): string {
  switch (problem) {
    case "centerSpot":
      return "Off center: crop or retake it with the spot in the middle.";
    case "moveCloser":
      return "The spot is very small in the frame: crop it, or retake it closer.";
    case "moveBack":
      return "The spot fills the frame: show more of the skin around it.";
    default:
      return getReasonText({ kind: problem });
  }
}

export const BASELINE_OFFER_TEXT = {
  accept: "Set as baseline",
  olderPhoto: {
    title: "Older than the baseline",
    message:
      "As the baseline, it lets Dapple measure change from further back. Otherwise it is kept, but does not count toward the level.",
  },
  unusable: {
    title: "The baseline is too unclear",
    message: "This photo can replace it. Change from before this photo then stops counting.",
  },
  fileMissing: {
    title: "The baseline's file is missing",
    message: "This photo can replace it. Change from before this photo then stops counting.",
  },
} as const;

export const DISCARD_PHOTO_TEXT = {
  title: "Discard this photo?",
  message: "It has not been saved. Anything you added to it is discarded too.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
} as const;

export const PHOTOS_TITLES = {
  Review: "Review photo",
  EditPhoto: "Edit photo",
} as const;
