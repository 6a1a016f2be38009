import { formatDate } from "@/constants/text/formats";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";

import type { Block } from "./layout/blocks";
import { layoutPages } from "./layoutPages";
import { markup, type Markup } from "./markup";
import type { ReportContent } from "./reportContent";
import { renderStyleSheet } from "./styles/styleSheet";

const CONTENT_SECURITY_POLICY = markup`<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">`;

export interface RenderedReport {
  /** A self-contained document, for both printing and the preview. */
  html: string;
  pageCount: number;
}

/** `content.spots` appear in the order given. */
export function renderReport(content: ReportContent): RenderedReport {
  const pages = layoutPages(content);
  const renderedPages = pages.map((blocks, index) =>
    renderPage(
      blocks,
      DOCUMENT_TEXT.formatPageNumber(index + 1, pages.length),
      content.isSummaryOnly,
    ),
  );

  const { html } = markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
${CONTENT_SECURITY_POLICY}
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${DOCUMENT_TEXT.title}, ${formatDate(content.createdAt)}</title>
<style>${renderStyleSheet(content.paperSize)}</style>
</head>
<body><main>${renderedPages}</main></body>
</html>`;
  return { html, pageCount: pages.length };
}

/** The footer is part of each page, because WebKit does not repeat a fixed one. */
function renderPage(blocks: Block[], pageLabel: string, isSummaryOnly: boolean): Markup {
  const tierLabel = isSummaryOnly && markup`<p class="strong">${DOCUMENT_TEXT.freeVersion}</p>`;
  return markup`<article class="page">
<div class="page-content">${blocks.map(({ content }) => content)}</div>
<footer><p class="caption">${DOCUMENT_TEXT.disclaimer}</p><div>${tierLabel}<p class="caption">${pageLabel}</p></div></footer>
</article>`;
}
