import { z } from "zod";

import { calendarDaySchema } from "./calendarDay";
import { pointSchema } from "./geometry";

/** In head-to-foot order, which lists and the skin check follow. */
export const BODY_AREAS = [
  "head",
  "neck",
  "chest",
  "abdomen",
  "upperBack",
  "lowerBack",
  "arm",
  "hand",
  "leg",
  "foot",
  "other",
] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const BODY_SIDES = ["left", "right", "center", "none"] as const;
export type BodySide = (typeof BODY_SIDES)[number];

/** 0 turns the reminder off. */
export const REMINDER_INTERVALS = [0, 1, 3, 6, 12] as const;
export type ReminderMonths = (typeof REMINDER_INTERVALS)[number];

export const bodyPinSchema = z.object({
  view: z.enum(["front", "back"]),
  /** Normalized to the body figure's view box. */
  position: pointSchema,
});
export type BodyPin = z.infer<typeof bodyPinSchema>;
export type BodyView = BodyPin["view"];

export const MAX_LABEL_LENGTH = 40;
export const MAX_NOTE_LENGTH = 1000;

export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

/** The fields that the user edits. */
export const spotFormSchema = z.object({
  label: z.string().trim().min(1).max(MAX_LABEL_LENGTH),
  bodyArea: z.enum(BODY_AREAS),
  side: z.enum(BODY_SIDES),
  notes: noteSchema,
  reminderMonths: z.literal(REMINDER_INTERVALS),
  pin: bodyPinSchema.nullable(),
});
export type SpotFormValues = z.infer<typeof spotFormSchema>;

export const SPOT_STATUSES = ["active", "archived", "removed"] as const;

export type SpotListFilter = "active" | "archived";

export const remeasuredWarningSchema = z.object({
  level: z.enum(["moderate", "elevated"]),
  takenOn: calendarDaySchema,
});

export const spotSchema = spotFormSchema.extend({
  id: z.uuid(),
  /** Shown on pins and in reports. It is assigned once and never changes. */
  spotNumber: z.int().positive(),
  status: z.enum(SPOT_STATUSES),
  baselinePhotoId: z.uuid().nullable(),
  /** The user chose the baseline, so an older photo does not replace it by default. */
  isBaselineChosen: z.boolean(),
  /** When the user last chose "Looked, no change". It postpones the reminder and affects no level. */
  selfCheckedAt: z.date().nullable(),
  /** A warning that a remeasurement lowered, until the user has seen that. */
  remeasuredWarning: remeasuredWarningSchema.nullable(),
  createdAt: z.date(),
  updatedAt: z.date(),
});
export type Spot = z.infer<typeof spotSchema>;
export type SpotStatus = Spot["status"];
