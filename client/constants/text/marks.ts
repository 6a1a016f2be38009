import type { CheckedZonePhoto, ZoneOverview } from "@/types/zone";

import { formatCount } from "./formats";

const LOOK_YOURSELF = "It can miss things, so look through both photos yourself.";

/** No text here may say that there are no new spots. */
export const SEARCH_RESULT_TEXT = {
  first: {
    title: "Nothing to compare yet",
    message:
      "Dapple compares your next photo with this one. If a spot is new or worries you, see a clinician now.",
  },
  oldest: { title: "The oldest photo", message: "There is no earlier photo to compare it with." },
  pending: {
    title: "Not searched yet",
    message: "Dapple has not finished looking for new marks in this area.",
  },
  unaligned: {
    title: "This photo was not compared",
    message:
      "It does not line up with an earlier one, so a new spot would go unnoticed. Compare them by eye, or take another in the same pose and light.",
  },
  nothingMarked: { title: "Dapple marked nothing", message: LOOK_YOURSELF },
  marked: {
    title: "Dapple can miss things",
    message: "Look through both photos yourself, not only at what it marked.",
  },
} as const;

export const MARK_SEARCH_TEXT = {
  progressTitle: "Looking for new marks",
  progressMessage: "Your photo is saved. If you cancel, you can search later.",
  search: "Search now",
  shading: "Shaded parts could not be compared.",
  shadingSwitch: "Shading",
  formatMarkCount: (count: number): string => `${formatCount(count, "mark")} to check`,
  formatBannerMessage: (count: number, date: string | null): string =>
    `Dapple cannot find ${count === 1 ? "it" : "them"} in ${date === null ? "an earlier photo" : `the photo of ${date}`}.`,
} as const;

export const MARK_REVIEW_TEXT = {
  question: "Is this mark new?",
  advice:
    "Look at your skin too. A pimple, a scratch or a shadow can look like a new mark, and Dapple can miss one. Show a new spot to a clinician.",
  dismiss: "Not a new spot",
  track: "Track this spot",
  skip: "Decide later",
  undo: "Undo last answer",
  earlierPhotoDeleted: "The earlier photo was deleted",
  overviewLabel: "Where the mark is",
  finishedHeader: "Marks",
  finishedTitle: "That was the last mark",
  finishedMessage: `Dapple lists only what it noticed. ${LOOK_YOURSELF}`,
  formatTitle: (position: number, count: number): string => `Mark ${position} of ${count}`,
  formatEarlierLabel: (date: string): string => `The same skin on ${date}`,
  formatLaterLabel: (date: string): string => `The mark on ${date}`,
  formatSkippedCount: (count: number): string =>
    `Still listed in this area: ${formatCount(count, "mark")} to check.`,
} as const;

/** What the search of `photo` did, and did not, establish. */
export function getSearchText(
  { searchStatus, markCount }: CheckedZonePhoto,
  { photoCount }: ZoneOverview,
): { title: string; message: string } {
  switch (searchStatus) {
    case "first":
      return photoCount === 1 ? SEARCH_RESULT_TEXT.first : SEARCH_RESULT_TEXT.oldest;
    case "aligned":
      return markCount === 0 ? SEARCH_RESULT_TEXT.nothingMarked : SEARCH_RESULT_TEXT.marked;
    default:
      return SEARCH_RESULT_TEXT[searchStatus];
  }
}
