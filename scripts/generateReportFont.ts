import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { range, without } from "es-toolkit";
import { create as parseFont, type Font } from "fontkit";
import { format } from "prettier";
import subsetFont from "subset-font";

const OUTPUT_PATH = path.join(__dirname, "../client/lib/report/reportFont.json");
const REGULAR_PATH = "@expo-google-fonts/montserrat/400Regular/Montserrat_400Regular.ttf";
const SEMIBOLD_PATH = "@expo-google-fonts/montserrat/600SemiBold/Montserrat_600SemiBold.ttf";

const SOFT_HYPHEN = 0xad;
/** ASCII, Latin-1 and Latin Extended-A. Other scripts print in a system font. */
const LATIN_CODE_POINTS = without([...range(0x20, 0x7f), ...range(0xa0, 0x17f)], SOFT_HYPHEN);
const CHARACTERS = `${String.fromCodePoint(...LATIN_CODE_POINTS)}–—‘’“”„•…€−`;
/** Without kerning and ligatures, a line's width is the sum of its advance widths. */
const SUBSET_OPTIONS = { targetFormat: "woff2" as const, keepFeatures: [] };

interface FontSubset {
  woff2Base64: string;
  /** In em, in the order of `CHARACTERS`. */
  advanceWidths: number[];
}

async function createSubset(modulePath: string): Promise<FontSubset> {
  const fontFile = readFileSync(require.resolve(modulePath));
  const font = parseFont(fontFile) as Font;
  const missingCharacters = [...CHARACTERS].filter(
    (character) => !font.hasGlyphForCodePoint(character.charCodeAt(0)),
  );
  if (missingCharacters.length > 0) {
    throw new Error(`${modulePath} has no glyph for characters=${missingCharacters.join("")}`);
  }

  const woff2 = await subsetFont(fontFile, CHARACTERS, SUBSET_OPTIONS);
  return {
    woff2Base64: woff2.toString("base64"),
    advanceWidths: [...CHARACTERS].map(
      (character) => font.glyphForCodePoint(character.charCodeAt(0)).advanceWidth / font.unitsPerEm,
    ),
  };
}

async function generateReportFont(): Promise<void> {
  const reportFont = {
    characters: CHARACTERS,
    regular: await createSubset(REGULAR_PATH),
    semibold: await createSubset(SEMIBOLD_PATH),
  };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(reportFont), { filepath: OUTPUT_PATH }));
}

void generateReportFont();
