import { formatDate } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";

import { createTextBlock, createUserTextBlock, joinBlocks, type Block } from "./layout/blocks";
import { CONTENT_WIDTH } from "./layout/metrics";
import type { ReportContent } from "./reportContent";

const TITLE_WIDTH = 220;
const BIRTH_DAY_WIDTH = 140;
const NAME_WIDTH = CONTENT_WIDTH - TITLE_WIDTH - BIRTH_DAY_WIDTH;

/** Identifies a loose sheet. It starts every page but the first. */
export function createRunningHeader({ personName, birthDay, createdAt }: ReportContent): Block {
  const title = `${DOCUMENT_TEXT.title} · ${formatDate(createdAt)}`;
  const birthDayText = birthDay === null ? "" : DOCUMENT_TEXT.formatBirthDay(birthDay);
  return joinBlocks("running-header", [
    createTextBlock(title, "caption", TITLE_WIDTH),
    createUserTextBlock(personName, "caption", NAME_WIDTH),
    createTextBlock(birthDayText, "caption", BIRTH_DAY_WIDTH),
  ]);
}
