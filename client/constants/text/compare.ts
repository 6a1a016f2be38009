import type { ComparedPair } from "@/types/compare";
import type { TimelinePhoto } from "@/types/spotViews";

export const COMPARE_TEXT = {
  viewLabel: "Comparison view",
  sideBySide: "Side by side",
  slider: "Slider",
  outlines: "Outlines",
  sliderLabel: "Divider between the two photos",
  formatSliderValue: (percent: string): string => `${percent} of the earlier photo shown`,
  formatPhotoLabel: (name: string, date: string): string => `${name} photo, ${date}`,
  formatContourLegend: (earlierName: string, laterName: string): string =>
    `Dashed: ${earlierName.toLowerCase()} · Solid: ${laterName.toLowerCase()}`,
  contoursLabel: "Both outlines, drawn on the later photo",
  showOriginals: "Show originals",
  showOriginalsSubtitle: "Not turned or resized",
  notToScale: "Not to scale",
  formatSameScale: (interval: string): string => `${interval}, shown at the same scale`,
  uncheckedArea: "Area, unchecked",
  similar: "Similar",
  changed: "Changed",
  choosePhoto: "Choose a photo",
  lockedSuffix: "locked in the free version",
  seePro: "See Dapple Pro",
  aligned: "Distance and light were matched using the skin around the spot.",
  scaledByReference: "Distance was matched using the coin or ruler in both photos.",
  unverified:
    "Distance could not be checked, so the area may be off. Check that this is the same spot.",
  unmeasurable: "These photos are too unclear or too different to measure. Compare them by eye.",
  borderExplanation: "How much more or less irregular the outline is in the later photo.",
  areaExplanation: "How much larger or smaller the outline is in the later photo.",
  colorExplanation:
    "How far apart the spot's average colors are, where 0 is no difference. A tan can both cause and hide a difference.",
  formatDiameters: (earlier: string, later: string): string => `Size: ${earlier}, then ${later}.`,
  needsTwoTitle: "Nothing to compare yet",
  needsTwoMessage: "Add a follow-up photo to see it beside the baseline.",
} as const;

/** "Baseline", "Latest", "Earlier" or "Later" */
export function getComparedPhotoName(photo: TimelinePhoto, pair: ComparedPair): string {
  if (photo.isBaseline) return "Baseline";
  if (photo.id === pair.earlier.id) return "Earlier";
  return pair.isLaterLatest ? "Latest" : "Later";
}

export const SPOTS_TITLES = {
  Compare: "Compare",
} as const;
