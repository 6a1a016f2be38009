import { nodeCipher } from "@tests/setup/nodeCipher";
import fc from "fast-check";

import {
  getRecoveryKeyErrorCode,
  formatRecoveryKey,
  generateRecoveryKey,
  parseRecoveryKey,
} from "./recoveryKey";

const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const SECRET = Uint8Array.from({ length: 16 }, (_, index) => index);
const KEY = formatRecoveryKey(SECRET);
const secretArbitrary = fc.uint8Array({ minLength: 16, maxLength: 16 });

it("generates 8 groups of 4 characters without I, L, O or U", () => {
  expect(generateRecoveryKey(nodeCipher)).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}(-|$)){8}$/);
});

it("generates a different key each time", () => {
  expect(generateRecoveryKey(nodeCipher)).not.toBe(generateRecoveryKey(nodeCipher));
});

it("parses every formatted key to its secret", () => {
  fc.assert(
    fc.property(secretArbitrary, (secret) => {
      expect(parseRecoveryKey(formatRecoveryKey(secret))).toEqual(secret);
    }),
    { seed: 1 },
  );
});

it.each([
  ["lower case", KEY.toLowerCase()],
  ["no separators", KEY.replaceAll("-", "")],
  ["spaces and line breaks", ` ${KEY.replaceAll("-", " \r\n\t\u00a0")}\n`],
  ["O for 0", KEY.replaceAll("0", "o")],
  ["I for 1", KEY.replaceAll("1", "I")],
  ["L for 1", KEY.replaceAll("1", "l")],
])("accepts %s", (_, text) => {
  expect(parseRecoveryKey(text)).toEqual(SECRET);
});

it("ignores every character with the Unicode Dash property", () => {
  const dashes = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code)).filter(
    (character) => /\p{Dash}/u.test(character),
  );

  expect(dashes.filter((dash) => getRecoveryKeyErrorCode(KEY.replaceAll("-", dash)))).toEqual([]);
});

it("reports every single wrong character as mistyped", () => {
  const characters = [...KEY.replaceAll("-", "")];
  const typos = characters.flatMap((original, index) =>
    [...ALPHABET.replace(original, "")].map((typo) => characters.with(index, typo).join("")),
  );

  expect(new Set(typos.map(getRecoveryKeyErrorCode))).toEqual(new Set(["mistyped"]));
});

it.each([
  ["", "tooShort"],
  [KEY.slice(0, -1), "tooShort"],
  [`${KEY}7`, "tooLong"],
  [`U${KEY.slice(1)}`, "mistyped"],
  [`é${KEY.slice(1)}`, "mistyped"],
])("reports %p as %s", (text, expectedErrorCode) => {
  expect(getRecoveryKeyErrorCode(text)).toBe(expectedErrorCode);
});

it("throws recoveryKeyMalformed for arbitrary text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", minLength: 28, maxLength: 34 }), (text) => {
      expect(() => parseRecoveryKey(text)).toThrow(
        expect.objectContaining({ code: "recoveryKeyMalformed" }),
      );
    }),
    { seed: 2 },
  );
});
