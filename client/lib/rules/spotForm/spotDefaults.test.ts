import { uniq } from "es-toolkit";
import fc from "fast-check";

import { BODY_AREAS, MAX_LABEL_LENGTH, spotFormSchema } from "@/types/spot";

import { suggestLabel, suggestReminderMonths } from "./spotDefaults";

describe("suggestLabel", () => {
  it("numbers the spot within its body area", () => {
    const spots = [
      { label: "Left shoulder", bodyArea: "upperBack" },
      { label: "Wrist", bodyArea: "arm" },
    ];

    expect(suggestLabel("Upper back", "upperBack", spots)).toBe("Upper back 2");
  });

  it("returns a valid label that no spot has", () => {
    const baseNames = fc
      .string({ minLength: 1, maxLength: MAX_LABEL_LENGTH })
      .map((text) => `A${text}`);
    fc.assert(
      fc.property(baseNames, fc.array(fc.constantFrom(...BODY_AREAS)), (baseName, bodyAreas) => {
        const spots = [];
        for (const bodyArea of bodyAreas)
          spots.push({ bodyArea, label: suggestLabel(baseName, bodyArea, spots) });

        const labels = spots.map(({ label }) => spotFormSchema.shape.label.parse(label));
        expect(labels).toEqual(uniq(labels));
      }),
      { seed: 1 },
    );
  });
});

describe("suggestReminderMonths", () => {
  it("repeats the interval of the last spot", () => {
    expect(suggestReminderMonths([{ reminderMonths: 1 }, { reminderMonths: 0 }])).toBe(0);
  });

  it("returns 3 for the first spot", () => {
    expect(suggestReminderMonths([])).toBe(3);
  });
});
