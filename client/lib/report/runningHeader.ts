import { formatDate } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";

import { createTextBlock, createUserTextBlock, joinBlocks, type Block } from "./layout/blocks";
import { getColumnWidth } from "./layout/metrics";
import type { ReportContent } from "./reportContent";

/** Identifies a loose sheet. It starts every page but the first. */
export function createRunningHeader({ personName, createdAt }: ReportContent): Block {
  const title = `${DOCUMENT_TEXT.title} · ${formatDate(createdAt)}`;
  return joinBlocks("running-header", [
    createTextBlock(title, "caption", getColumnWidth(2)),
    createUserTextBlock(personName, "caption", getColumnWidth(2)),
  ]);
}
