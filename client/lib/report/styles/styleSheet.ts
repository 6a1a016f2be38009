import type { PaperSize } from "@/types/report";

import { markup, type Markup } from "../markup";
import { COMMON_STYLES } from "./commonStyles";
import { renderPageStyles } from "./pageStyles";
import { PHONE_STYLES } from "./phoneStyles";
import { PHOTO_STYLES } from "./photoStyles";
import { SPOT_STYLES } from "./spotStyles";
import { SUMMARY_STYLES } from "./summaryStyles";

export function renderStyleSheet(paperSize: PaperSize): Markup {
  return markup`${[renderPageStyles(paperSize), COMMON_STYLES, SUMMARY_STYLES, SPOT_STYLES, PHOTO_STYLES, PHONE_STYLES]}`;
}
