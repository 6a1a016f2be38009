import { sumBy } from "es-toolkit";

import reportFont from "../reportFont.json";
import { TEXT_STYLES, type TextStyle } from "./metrics";

const FONT_INDEXES = new Map(
  [...reportFont.characters].map((character, index) => [character, index]),
);

/** Covers subpixel rounding. */
const SAFETY_FACTOR = 1.02;

/** Upper bounds for characters that a system font draws. The first matching range applies. */
const FALLBACK_RANGES = [
  // Greek, Cyrillic, Armenian and Hebrew
  { first: 0x0000, last: 0x05ff, widthEm: 1.5 },
  // Arabic letters
  { first: 0x0620, last: 0x06d3, widthEm: 1.5 },
  // Joiners, direction marks and variation selectors
  { first: 0x200b, last: 0x200f, widthEm: 0 },
  { first: 0xfe00, last: 0xfe0f, widthEm: 0 },
  // CJK, Hangul and emoji
  { first: 0x3000, last: 0x9fff, widthEm: 1.5 },
  { first: 0xac00, last: 0xd7ff, widthEm: 1.5 },
  { first: 0x1f000, last: 0x1faff, widthEm: 1.5 },
  // Arabic word ligatures, of which U+FDFD is the widest character in Unicode
  { first: 0xfdf0, last: 0xfdff, widthEm: 12 },
  // Cuneiform
  { first: 0x12000, last: 0x1254f, widthEm: 6 },
];
const DEFAULT_FALLBACK_WIDTH_EM = 3.2;

/** An upper bound of the width of `text` on one line. The embedded font has no kerning. */
export function measureTextWidth(text: string, style: TextStyle): number {
  const { fontSize, weight } = TEXT_STYLES[style];
  const widthEm = sumBy([...text], (character) => {
    const fontIndex = FONT_INDEXES.get(character);
    return fontIndex === undefined
      ? getFallbackWidthEm(character)
      : reportFont[weight].advanceWidths[fontIndex];
  });
  return widthEm * fontSize * SAFETY_FACTOR;
}

function getFallbackWidthEm(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  const range = FALLBACK_RANGES.find(({ first, last }) => codePoint >= first && codePoint <= last);
  return range?.widthEm ?? DEFAULT_FALLBACK_WIDTH_EM;
}
