import { MAX_RULER_LENGTH_MM, MIN_RULER_LENGTH_MM } from "@/constants/thresholds";

export const CROP_TEXT = {
  title: "Crop",
  instruction: "Drag and pinch to center the spot. Keep plenty of skin around it.",
  followUpInstruction:
    "Drag and pinch to show the same skin as in this baseline photo, whatever the spot's size.",
  baselineLabel: "Baseline photo",
  rotate: "Rotate",
  reset: "Reset",
} as const;

export const CONTOUR_EDITOR_TEXT = {
  title: "Outline",
  instruction: "Tap the spot, again for another outline, or trace around its edge. Pinch to zoom.",
  automatic: "Found automatically",
  tapped: "Found where you tapped",
  seeded: "Found at the cross",
  formatStatus: (origin: string, confidence: string): string =>
    `${origin}, confidence ${confidence}`,
  noSpot: "No spot was found",
  noCandidate: "No other outline was found there. Trace around the spot's edge with a finger.",
  notClosed: "That line does not go around anything. Trace all the way around the spot.",
  tooSmall: "That outline is too small to measure. Crop closer, then trace it.",
  nextCandidate: "Try another",
  smaller: "Smaller outline",
  larger: "Larger outline",
  backToAutomatic: "Back to automatic",
} as const;

export const SCALE_TEXT = {
  title: "Scale",
  methodLabel: "Measure with",
  coin: "Coin",
  ruler: "Ruler",
  photoLabel: "The whole photo, before cropping",
  remove: "Remove scale",
} as const;

export const COIN_TEXT = {
  currency: "Currency",
  coin: "Which coin",
  coinPlaceholder: "Choose",
  coinRequired: "Choose the coin in the photo.",
  tapInstruction: "Tap the coin. It should lie flat on the skin, beside the spot.",
  adjustInstruction: "Check that the circle follows the coin's edge. Drag to adjust it.",
  notFound: "No coin's edge was found there. Drag the circle to fit, or tap again.",
  finding: "Finding the coin…",
  placeByHand: "Place the circle myself",
  circleLabel: "Circle around the coin",
  smaller: "Smaller circle",
  larger: "Larger circle",
} as const;

export const RULER_TEXT = {
  length: "Length between the points (mm)",
  lengthPlaceholder: "For example, 20 or 1/2 in",
  /** By the number of points placed. */
  instructions: [
    "Tap a mark on the ruler. It should lie flat on the skin, beside the spot.",
    "Now tap a second mark, as far from the first as you can.",
    "Drag each point onto its mark. Pinch to zoom.",
  ],
  placeByHand: "Place both points",
  pointsLabel: "Points on the ruler",
  pointChoiceLabel: "Point to move",
  formatPointLabel: (pointNumber: number): string => `Point ${pointNumber}`,
} as const;

export const RULER_ERROR_TEXT = {
  empty: "Type the length between the two points.",
  notANumber: "Type one number, such as 20, 12.5 or 1/2 in.",
  unknownUnit: "Add a unit: mm, cm or in.",
  tooShort: `That is too short to measure. Use at least ${MIN_RULER_LENGTH_MM} mm.`,
  tooLong: `That is longer than a ruler. Use ${MAX_RULER_LENGTH_MM} mm or less.`,
  pointsTooClose: "The points are too close together. Choose marks that are farther apart.",
  shotTooNarrow: "The photo would be only a few millimeters wide. Check the unit.",
  shotTooWide: "The photo would be wider than a person. Check the length.",
} as const;
