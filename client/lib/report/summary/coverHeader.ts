import { sumBy } from "es-toolkit";

import { formatCount, formatDate } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";

import { LOGO } from "../icons";
import {
  addClassName,
  createTextBlock,
  createUserTextBlock,
  joinBlocks,
  stackBlocks,
  type Block,
} from "../layout/blocks";
import { CONTENT_WIDTH, ITEM_GAP, TEXT_STYLES } from "../layout/metrics";
import { markup } from "../markup";
import type { ReportContent } from "../reportContent";
import { createStatusCounts } from "./statusCounts";

export const LOGO_SIZE = 52;
const TEXT_WIDTH = CONTENT_WIDTH - LOGO_SIZE - ITEM_GAP;

export function createCoverHeader({ createdAt, personName, spots }: ReportContent): Block {
  const photoCount = sumBy(spots, ({ photos }) => photos.length);
  const subtitle = [
    formatDate(createdAt),
    formatCount(spots.length, "spot"),
    formatCount(photoCount, "photo"),
  ].join(" · ");
  const text = stackBlocks(
    [
      {
        content: markup`<h1 class="title">${DOCUMENT_TEXT.title}</h1>`,
        height: TEXT_STYLES.title.lineHeight,
      },
      personName !== "" && createUserTextBlock(personName, "subheading", TEXT_WIDTH),
      addClassName("muted", createTextBlock(subtitle, "body", TEXT_WIDTH)),
    ],
    2,
  );
  const titleRow = joinBlocks("cover-title", [text, { content: LOGO, height: LOGO_SIZE }]);
  const details = spots.map(({ detail }) => detail);
  return stackBlocks([titleRow, spots.length > 1 && createStatusCounts(details)], ITEM_GAP);
}
