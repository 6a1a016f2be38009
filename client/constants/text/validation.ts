import { z } from "zod";

import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from "@/types/spot";

const VALIDATION_TEXT = {
  labelRequired: "Give this spot a name.",
  labelTooLong: `Use ${MAX_LABEL_LENGTH} characters or fewer.`,
  bodyAreaRequired: "Choose where the spot is.",
  noteTooLong: `Use ${MAX_NOTE_LENGTH.toLocaleString()} characters or fewer.`,
} as const;

/** The zod error map of the spot and photo forms. Undefined keeps the schema's own message. */
export function getValidationText({ path, code }: z.core.$ZodRawIssue): string | undefined {
  const fieldName = path?.at(-1);
  if (fieldName === "bodyArea") return VALIDATION_TEXT.bodyAreaRequired;
  if (fieldName === "note" || fieldName === "notes") return VALIDATION_TEXT.noteTooLong;
  if (fieldName !== "label") return undefined;
  return code === "too_big" ? VALIDATION_TEXT.labelTooLong : VALIDATION_TEXT.labelRequired;
}
