import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from "@/constants/thresholds";

export const VALIDATION_TEXT = {
  labelRequired: "Give this spot a name.",
  labelTooLong: `Use ${MAX_LABEL_LENGTH} characters or fewer.`,
  bodyAreaRequired: "Choose where the spot is.",
  noteTooLong: `Use ${MAX_NOTE_LENGTH.toLocaleString()} characters or fewer.`,
} as const;
