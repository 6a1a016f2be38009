import type { PaperSize } from "@/types/report";

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? "letter" : "a4";
}
