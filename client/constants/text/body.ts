import type { BodyView } from "@/types/spot";

import { formatCount } from "./formats";

export const BODY_VIEW_LABELS: Record<BodyView, string> = { front: "Front", back: "Back" };

export const OWN_SIDE_LABELS = { left: "Your left", right: "Your right" } as const;

export const BODY_TEXT = {
  viewLabel: "Body view",
  zones: "Skin areas",
  formatFigureLabel: (view: BodyView): string => `Your body from the ${view}`,

  emptyTitle: "Where is your first spot?",
  emptyMessage: "Tap the body to add it. Pinch to zoom in.",
  hintTitle: "Tap a pin to see its spot",
  hintMessage: "Or tap the body to add a new one.",
  noPinsMessage: "Tap the body to add a spot.",
  formatNoPinsTitle: (view: BodyView): string => `No pins on the ${view}`,
  formatShowOtherView: (view: BodyView, spotCount: number): string =>
    `Show ${formatCount(spotCount, "spot")} on the ${view}`,

  formatSpotNumber: (spotNumber: number): string => `Spot ${spotNumber}`,
  formatEarlierLevel: (level: string): string => `Earlier: ${level}`,
  formatNearbyCount: (spotCount: number): string => `${spotCount} more nearby`,
  formatClusterCount: (spotCount: number): string => `${spotCount} spots here`,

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
  moveInstruction: "Tap again to move it. Pinch to zoom in.",
  zoomInstruction: "Pinch to zoom in.",
  formatChosen: (location: string): string => `You chose “${location}”.`,
  formatReplaces: (location: string): string => `This changes it from “${location}”.`,
  formatMovesPin: (view: BodyView): string => `This moves it from the ${view}.`,
  formatPinned: (view: BodyView): string => `Pinned on the ${view}`,
} as const;
