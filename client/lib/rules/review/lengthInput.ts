import { MAX_RULER_LENGTH_MM, MIN_RULER_LENGTH_MM } from "@/constants/thresholds";

const MILLIMETERS_BY_UNIT: [RegExp, number][] = [
  [/^(mm|millimet(er|re)s?)?$/, 1],
  [/^(cm|centimet(er|re)s?)$/, 10],
  [/^(in|inch|inches|["”″])$/, 25.4],
];

/** Digits around an optional decimal separator, then the unit. Spaces never join two numbers. */
const LENGTH_PATTERN = /^(\d*)\s*(?:[.,]\s*(\d*))?\s*(\D*?)\.?$/;

export type LengthErrorCode = "empty" | "notANumber" | "unknownUnit" | "tooShort" | "tooLong";

export type ParsedLength = { lengthMm: number } | { errorCode: LengthErrorCode };

/** Reads a typed length such as "12,5", " 2.5 cm" or "1in". The default unit is the millimeter. */
export function parseLength(text: string): ParsedLength {
  const normalizedText = text.trim().toLowerCase();
  if (normalizedText === "") return { errorCode: "empty" };

  const [, integerDigits = "", fractionDigits = "", unit = ""] =
    LENGTH_PATTERN.exec(normalizedText) ?? [];
  if (integerDigits === "" && fractionDigits === "") return { errorCode: "notANumber" };

  const unitEntry = MILLIMETERS_BY_UNIT.find(([pattern]) => pattern.test(unit.trim()));
  if (unitEntry === undefined) return { errorCode: "unknownUnit" };

  const lengthMm = Number(`${integerDigits}.${fractionDigits}`) * unitEntry[1];
  if (lengthMm < MIN_RULER_LENGTH_MM) return { errorCode: "tooShort" };
  if (lengthMm > MAX_RULER_LENGTH_MM) return { errorCode: "tooLong" };
  return { lengthMm };
}
