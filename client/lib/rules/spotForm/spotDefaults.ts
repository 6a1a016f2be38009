import { type BodyArea, MAX_LABEL_LENGTH, type ReminderMonths, type Spot } from "@/types/spot";

const DEFAULT_REMINDER_MONTHS = 3;

/** "Upper back 3" for the third spot of `bodyArea`, or the next number that no spot uses. */
export function suggestLabel(
  baseName: string,
  bodyArea: BodyArea,
  spots: Pick<Spot, "label" | "bodyArea">[],
): string {
  const labels = new Set(spots.map(({ label }) => label));
  for (let number = spots.filter((spot) => spot.bodyArea === bodyArea).length + 1; ; number++) {
    const suffix = ` ${number}`;
    const label = baseName.slice(0, MAX_LABEL_LENGTH - suffix.length).trimEnd() + suffix;
    if (!labels.has(label)) return label;
  }
}

/** The interval of the spot that was created last. `spots` is oldest first. */
export function suggestReminderMonths(spots: Pick<Spot, "reminderMonths">[]): ReminderMonths {
  return spots.at(-1)?.reminderMonths ?? DEFAULT_REMINDER_MONTHS;
}
