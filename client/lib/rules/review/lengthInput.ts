import { MAX_RULER_LENGTH_MM, MIN_RULER_LENGTH_MM } from "@/constants/thresholds";

const MILLIMETERS_BY_UNIT: [RegExp, number][] = [
  [/^(mm|millimet(er|re)s?)?$/, 1],
  [/^(cm|centimet(er|re)s?)$/, 10],
  [/^(in|inch|inches|["”])$/, 25.4],
];

/** The code point of 0 in each script that has its own decimal digits on a phone keyboard. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xde6, 0xe50,
  0xed0, 0xf20, 0x1040, 0x17e0, 0x1810,
];

/** Digits around an optional decimal separator, then the unit. Spaces never join two numbers. */
const DECIMAL_PATTERN = /^(\d*)\s*(?:[.,]\s*(\d*))?\s*(\D*?)\.?$/;
/** An optional whole number, a fraction, then the unit. */
const FRACTION_PATTERN = /^(?:(\d+)[\s-]+)?(\d+)\s*\/\s*(\d+)\s*(\D*?)\.?$/;

export type LengthErrorCode = "empty" | "notANumber" | "unknownUnit" | "tooShort" | "tooLong";

export type ParsedLength = { lengthMm: number } | { errorCode: LengthErrorCode };

/**
 * Reads a typed length such as "12,5", "۱۲٫۵", " 2.5 cm" or "1½ in". The default unit is the
 * millimeter. A fraction needs its unit, because it usually means inches.
 */
export function parseLength(text: string): ParsedLength {
  const normalizedText = normalizeText(text);
  if (normalizedText === "") return { errorCode: "empty" };

  const fraction = parseFraction(normalizedText);
  const quantity = fraction ?? parseDecimal(normalizedText);
  if (quantity === null) return { errorCode: "notANumber" };

  const unitEntry = MILLIMETERS_BY_UNIT.find(([pattern]) => pattern.test(quantity.unit));
  if (unitEntry === undefined || fraction?.unit === "") return { errorCode: "unknownUnit" };

  const lengthMm = quantity.value * unitEntry[1];
  if (lengthMm < MIN_RULER_LENGTH_MM) return { errorCode: "tooShort" };
  if (lengthMm > MAX_RULER_LENGTH_MM) return { errorCode: "tooLong" };
  return { lengthMm };
}

interface Quantity {
  value: number;
  unit: string;
}

/** Converts every digit, separator and fraction to ASCII, and drops direction marks. */
function normalizeText(text: string): string {
  return (
    text
      // NFKC would otherwise turn "1½" into "11/2".
      .replace(/[¼-¾⅐-⅞]/g, " $&")
      .replace(/″/g, '"')
      .normalize("NFKC")
      .replace(/[\u061c\u200e\u200f]/g, "")
      .replace(/[٫،。、]/g, ".")
      .replace(/⁄/g, "/")
      .replace(/./g, convertDigit)
      .trim()
      .toLowerCase()
  );
}

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

function parseDecimal(text: string): Quantity | null {
  const [, integerDigits = "", fractionDigits = "", unit = ""] = DECIMAL_PATTERN.exec(text) ?? [];
  if (integerDigits === "" && fractionDigits === "") return null;
  return { value: Number(`${integerDigits}.${fractionDigits}`), unit: unit.trim() };
}

function parseFraction(text: string): Quantity | null {
  const [, whole = "0", numerator, denominator = "0", unit] = FRACTION_PATTERN.exec(text) ?? [];
  if (Number(denominator) === 0) return null;
  return { value: Number(whole) + Number(numerator) / Number(denominator), unit: unit.trim() };
}
