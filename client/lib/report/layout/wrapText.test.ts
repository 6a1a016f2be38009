import fc from "fast-check";

import { measureTextWidth } from "./textWidth";
import { wrapText } from "./wrapText";

const textArbitrary = fc.string({
  unit: fc.constantFrom("i", "W", "word", " ", "\n", "ش", "😀", "\u200d", "\ufdfd"),
  maxLength: 200,
  size: "max",
});
const widthArbitrary = fc.integer({ min: 150, max: 704 });

it("breaks between words", () => {
  const width = measureTextWidth("one two", "body") + 1;

  expect(wrapText("one two three", "body", width)).toEqual(["one two ", "three"]);
});

it("starts a word that is longer than a line on a new line, and breaks it", () => {
  const width = measureTextWidth("WWW", "body") + 1;

  expect(wrapText("a WWWWW", "body", width)).toEqual(["a ", "WWW", "WW"]);
});

it("counts a blank line", () => {
  expect(wrapText("a\n\nb", "body", 100)).toEqual(["a\n", "\n", "b"]);
});

it("returns no line for an empty text", () => {
  expect(wrapText("", "body", 100)).toEqual([]);
});

it("keeps every character in order", () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, width) => {
      expect(wrapText(text, "body", width).join("")).toBe(text);
    }),
    { seed: 1 },
  );
});

it("returns no line that is wider than maxWidth", () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, width) => {
      for (const line of wrapText(text, "body", width)) {
        const visibleText = line.replace(/[ \n\u200d]+$/, "");
        expect(measureTextWidth(visibleText, "body")).toBeLessThanOrEqual(width + 1e-6);
      }
    }),
    { seed: 1 },
  );
});
