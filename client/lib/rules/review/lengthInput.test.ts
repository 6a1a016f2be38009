import fc from "fast-check";

import { parseLength } from "./lengthInput";

it.each([
  ["20", 20],
  ["20.", 20],
  ["12,5", 12.5],
  [",5 cm", 5],
  ["10 MM.", 10],
  ["3 centimetres", 30],
  ["2 inches", 50.8],
  ['1"', 25.4],
  ["\u00a015\u00a0mm", 15],
  ["۱۲٫۵", 12.5],
  ["١٢", 12],
  ["१२", 12],
  ["１２．５ｍｍ", 12.5],
  ["1/2 in", 12.7],
  ["½ in", 12.7],
  ["1½″", 38.1],
  ["1 1/2 in", 38.1],
  ["1-1/4in", 31.75],
])("reads %j as %d mm", (text, lengthMm) => {
  expect(parseLength(text)).toEqual({ lengthMm: expect.closeTo(lengthMm, 9) });
});

it.each([
  ["  ", "empty"],
  ["mm", "notANumber"],
  [".", "notANumber"],
  ["-5", "notANumber"],
  ["1.2.3", "notANumber"],
  ["1 2", "notANumber"],
  ["1/0 in", "notANumber"],
  ["1/2", "unknownUnit"],
  ["1e2", "notANumber"],
  ["5 ft", "unknownUnit"],
  ["0", "tooShort"],
  ["0,9", "tooShort"],
  ["31 cm", "tooLong"],
])("refuses %j as %s", (text, errorCode) => {
  expect(parseLength(text)).toEqual({ errorCode });
});

it("reads a length with either separator, an optional unit and stray spaces", () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 299 }),
    fc.integer({ min: 0, max: 9 }),
    fc.constantFrom(".", ","),
    fc.constantFrom("", "mm", "Mm", "millimeters"),
    fc.array(fc.constantFrom("", " ", "  "), { minLength: 5, maxLength: 5 }),
    (millimeters, tenths, separator, unit, spaces) => {
      const parts = [millimeters, separator, tenths, unit, ""];
      const text = parts.map((part, index) => spaces[index] + part).join("");

      expect(parseLength(text)).toEqual({ lengthMm: expect.closeTo(millimeters + tenths / 10, 9) });
    },
  );
  fc.assert(property, { seed: 1 });
});

it("returns a errorCode or a length within a ruler's range for any text", () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."0123456789., -cmin/e") });
  const property = fc.property(textArbitrary, (text) => {
    const result = parseLength(text);

    expect("errorCode" in result || (result.lengthMm >= 1 && result.lengthMm <= 300)).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
