import type { BodyArea, Spot } from "@/types/spot";

import { formatCount } from "./formats";
import { BODY_AREA_LABELS, BODY_SIDE_LABELS } from "./spot";

const PAIRED_AREAS: BodyArea[] = ["arm", "hand", "leg", "foot"];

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
  originMessage: "Save, then take a close-up of it.",
  newMarkMessage: "It is logged as new. Save, then take a close-up of it.",
  formatOriginTitle: (zoneName: string): string => `On “${zoneName}”`,
  /** "Upper back", "Left arm" */
  formatBaseName: ({ bodyArea, side }: Pick<Spot, "bodyArea" | "side">): string => {
    if (bodyArea === "other") return "Spot";
    const areaLabel = BODY_AREA_LABELS[bodyArea];
    const hasSide = PAIRED_AREAS.includes(bodyArea) && (side === "left" || side === "right");
    return hasSide ? `${BODY_SIDE_LABELS[side]} ${areaLabel.toLowerCase()}` : areaLabel;
  },
  undo: "Undo",
  deleteSpot: "Delete spot",
  deleteConfirm: "Delete",
  spotDeleted: "Spot deleted",
  formatDeleteTitle: (label: string): string => `Delete “${label}”?`,
  formatDeleteMessage: (photoCount: number, hasLocation: boolean): string =>
    `This removes the spot with its ${photoCount > 0 ? `${formatCount(photoCount, "photo")}, ` : ""}notes and reminder, and any saved reports that include it.${hasLocation ? " The photos of its skin area stay." : ""} This cannot be undone.`,
} as const;

export const SPOT_FORM_TITLES = {
  NewSpot: "New spot",
  EditSpot: "Edit spot",
} as const;
