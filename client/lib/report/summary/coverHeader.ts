import { compact, sumBy } from "es-toolkit";

import { formatCount } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";

import { LOGO } from "../icons";
import {
  addClassName,
  type Block,
  createTextBlock,
  createUserTextBlock,
  joinBlocks,
  stackBlocks,
} from "../layout/blocks";
import { CONTENT_WIDTH, ITEM_GAP, TEXT_STYLES } from "../layout/metrics";
import { markup } from "../markup";
import type { ReportContent } from "../reportContent";
import { createStatusCounts } from "./statusCounts";

export const LOGO_SIZE = 52;
const TEXT_WIDTH = CONTENT_WIDTH - LOGO_SIZE - ITEM_GAP;

export function createCoverHeader(content: ReportContent): Block {
  const { createdAt, personName, birthDay, spots, zonePhotos } = content;
  const photoCount = sumBy(spots, ({ photos }) => photos.length) + zonePhotos.length;
  const subtitle = compact([
    birthDay !== null && DOCUMENT_TEXT.formatBirthDay(birthDay),
    DOCUMENT_TEXT.formatReportDate(createdAt),
    formatCount(spots.length, "spot"),
    formatCount(photoCount, "photo"),
  ]).join(" · ");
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
