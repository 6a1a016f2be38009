import type { BodyView } from "@/types/spot";

export const BODY_VIEW_LABELS: Record<BodyView, string> = { front: "Front", back: "Back" };

export const OWN_SIDE_LABELS = { left: "Your left", right: "Your right" } as const;

export const BODY_TEXT = {
  viewLabel: "Body view",
  formatFigureLabel: (view: BodyView): string => `Your body from the ${view}`,

  emptyTitle: "Where is your first spot?",
  emptyMessage: "Tap the body to add it. Pinch to zoom in.",
  hintTitle: "Tap a pin to see its spot",
  hintMessage: "Tap the body to add a new one. Pinch to zoom in.",
  formatNoPinsTitle: (view: BodyView): string => `No pins on the ${view}`,
  formatShowOtherView: (view: BodyView, spotCount: number): string =>
    `Show ${spotCount} ${spotCount === 1 ? "spot" : "spots"} on the ${view}`,

  formatPinName: (spotNumber: number): string => `Pin ${spotNumber}`,
  formatNearbyCount: (spotCount: number): string => `${spotCount} more nearby`,
  formatStackPosition: (index: number, spotCount: number): string => `${index + 1} of ${spotCount}`,
  previousSpot: "Previous spot here",
  nextSpot: "Next spot here",

  unpinnedHeading: "Not on the map",
  place: "Place",
  formatPlaceLabel: (label: string): string => `Place ${label} on the map`,
  formatPlaced: (label: string): string => `${label} is on the map`,
} as const;

export const PIN_TEXT = {
  label: "Body map",
  placePin: "Place a pin",
  placePinHint: "Optional. It also fills in the body area and side.",
  movePin: "Move pin",
  removePin: "Remove pin",
  sheetTitle: "Where is the spot?",
  instruction: "Tap the body to place the pin",
  formatPinned: (view: BodyView): string => `Pinned on the ${view}`,
} as const;
