import { z } from "zod";

import type { SpotOverview } from "./spotViews";
import type { ZoneOverview } from "./zone";

export type SkinCheckScope = "due" | "all";

export const ITEM_KINDS = ["spot", "zone"] as const;

/** A spot and a zone can have the same `id`. */
export interface ItemReference {
  kind: (typeof ITEM_KINDS)[number];
  id: string;
}

/** There is at most one. */
export const skinCheckSchema = z.object({
  id: z.literal(1),
  startedAt: z.date(),
  /** The key of the step that the user went back to. With null, the first open step is current. */
  revisitedStepKey: z.string().nullable(),
});
export type SkinCheck = z.infer<typeof skinCheckSchema>;

/** Exactly one of `spotId` and `zoneId` is set. */
export const storedStepSchema = z.object({
  spotId: z.uuid().nullable(),
  zoneId: z.uuid().nullable(),
  /** "continued" is Skip or Next, and "selfChecked" is "Looked, no change". */
  answer: z.enum(["continued", "selfChecked"]).nullable(),
  /** The item's `selfCheckedAt` before `answer`. Withdrawing "selfChecked" restores it. */
  previousSelfCheckedAt: z.date().nullable(),
});
export type StoredStep = z.infer<typeof storedStepSchema>;
export type StepAnswer = StoredStep["answer"];

export interface SkinCheckRecords {
  check: SkinCheck;
  steps: StoredStep[];
  /** One entry for each photo that was taken during the check. */
  photoOwners: ItemReference[];
}

export type SkinCheckItem =
  | { kind: "spot"; id: string; overview: SpotOverview }
  | { kind: "zone"; id: string; overview: ZoneOverview };

export type StepOutcome = "photographed" | "selfChecked" | "skipped";

export type SkinCheckStep = SkinCheckItem & {
  key: string;
  answer: StepAnswer;
  /** The photos that were taken during the check. */
  newPhotoCount: number;
  /** Null without an answer or a photo. */
  outcome: StepOutcome | null;
  /** False until it is answered, or has a photo whose result asks for nothing more. */
  isComplete: boolean;
};

export interface SkinCheckProgress {
  /** From head to foot; never empty. */
  steps: SkinCheckStep[];
  /** Null when the summary is shown. */
  currentStep: SkinCheckStep | null;
}

/** What a step shows that a user must not overlook, most important first. */
export const FINDING_KINDS = [
  "changeMeasured",
  "attentionStanding",
  "marksUnanswered",
  "unmeasured",
  "sizeUnchecked",
  "zoneNotCompared",
] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];
