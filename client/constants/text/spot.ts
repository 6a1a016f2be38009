import type { BodyArea, BodySide, ReminderMonths, Spot, SpotStatus } from "@/types/spot";
import type { SymptomKind } from "@/types/symptom";

export const BODY_AREA_LABELS: Record<BodyArea, string> = {
  head: "Head",
  neck: "Neck",
  chest: "Chest",
  abdomen: "Abdomen",
  upperBack: "Upper back",
  lowerBack: "Lower back",
  arm: "Arm",
  hand: "Hand",
  leg: "Leg",
  foot: "Foot",
  other: "Other",
};

export const BODY_SIDE_LABELS: Record<BodySide, string> = {
  left: "Left",
  right: "Right",
  center: "Center",
  none: "None",
};

export const REMINDER_INTERVAL_LABELS: Record<ReminderMonths, string> = {
  0: "Off",
  1: "Every month",
  3: "Every 3 months",
  6: "Every 6 months",
  12: "Every 12 months",
};

export const SYMPTOM_LABELS: Record<SymptomKind, string> = {
  new: "New",
  changing: "Changing",
  bleeding: "Bleeding",
  painful: "Painful",
  itchy: "Itchy",
  worrying: "Worrying",
};

/** "Upper back, left" */
export function formatLocation({ bodyArea, side }: Pick<Spot, "bodyArea" | "side">): string {
  const areaLabel = BODY_AREA_LABELS[bodyArea];
  return side === "none" ? areaLabel : `${areaLabel}, ${BODY_SIDE_LABELS[side].toLowerCase()}`;
}

/** "Bleeding, itchy" */
export function formatSymptoms(kinds: SymptomKind[]): string {
  return kinds
    .map((kind, index) => (index === 0 ? SYMPTOM_LABELS[kind] : SYMPTOM_LABELS[kind].toLowerCase()))
    .join(", ");
}

/** Null for a status that needs no mention. */
export const SPOT_STATUS_LABELS: Record<SpotStatus, string | null> = {
  active: null,
  archived: "Archived",
  removed: "Removed",
};
