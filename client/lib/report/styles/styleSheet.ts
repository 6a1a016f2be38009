import type { PaperSize } from "@/types/report";

import { markup, type Markup } from "../markup";
import { COMMON_STYLES } from "./commonStyles";
import { renderPageStyles } from "./pageStyles";
import { PHONE_STYLES } from "./phoneStyles";
import { SPOT_STYLES } from "./spotStyles";
import { SUMMARY_STYLES } from "./summaryStyles";

export function renderStyleSheet(paperSize: PaperSize): Markup {
  return markup`${[renderPageStyles(paperSize), COMMON_STYLES, SUMMARY_STYLES, SPOT_STYLES, PHONE_STYLES]}`;
}
