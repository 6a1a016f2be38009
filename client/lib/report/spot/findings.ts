import { compact } from "es-toolkit";

import { ATTENTION_TEXT, getAttentionLabel, getReasonText } from "@/constants/text/attention";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { formatSymptoms } from "@/constants/text/spot";
import { isWarning } from "@/lib/rules/attention/attention";
import type { Attention, Warning } from "@/types/attention";
import type { SpotDetail } from "@/types/spotViews";
import type { SymptomKind } from "@/types/symptom";

import { type Block, createTextBlock, joinBlocks, stackBlocks } from "../layout/blocks";
import { CONTENT_WIDTH, PANEL_PADDING, TITLE_GAP } from "../layout/metrics";

const TEXT_WIDTH = CONTENT_WIDTH - 2 * PANEL_PADDING.x;

export function createFindings(detail: SpotDetail): Block {
  const { assessment, currentSymptoms } = detail;
  return stackBlocks(
    [
      currentSymptoms.length > 0 && createSymptomPanel(currentSymptoms),
      assessment?.earlierWarning ? createEarlierWarningPanel(assessment.earlierWarning) : null,
      createReasonPanel(detail),
    ],
    TITLE_GAP,
  );
}

function createSymptomPanel(kinds: SymptomKind[]): Block {
  const title = DOCUMENT_TEXT.formatCurrentSymptoms(formatSymptoms(kinds).toLowerCase());
  return createPanel("symptom", title, [ATTENTION_TEXT.symptomAdvice]);
}

function createEarlierWarningPanel({ attention, takenOn }: Warning): Block {
  const title = DOCUMENT_TEXT.formatEarlierWarning(getAttentionLabel(attention), takenOn);
  return createPanel(attention.level, title, [formatReasons(attention)]);
}

function createReasonPanel({ assessment, photos, uncountedPhotoCount }: SpotDetail): Block {
  if (assessment === null) return createPanel("neutral", null, [DOCUMENT_TEXT.noPhotosReason]);

  const { attention } = assessment;

  const baselineStatement =
    uncountedPhotoCount > 0 &&
    DOCUMENT_TEXT.formatPhotosBeforeBaseline(uncountedPhotoCount, photos[0].takenOn);
  const [title, explanation] = isWarning(attention)
    ? [formatReasons(attention), ATTENTION_TEXT.warningAdvice]
    : [null, formatReasons(attention)];
  return createPanel("neutral", title, compact([explanation, baselineStatement]));
}

function formatReasons({ reasons }: Attention): string {
  return reasons.map(getReasonText).join(" ");
}

function createPanel(toneClass: string, title: string | null, paragraphs: string[]): Block {
  const text = stackBlocks([
    title !== null && createTextBlock(title, "strong", TEXT_WIDTH),
    ...paragraphs.map((paragraph) => createTextBlock(paragraph, "body", TEXT_WIDTH)),
  ]);
  return joinBlocks(`panel ${toneClass}`, [text], 2 * PANEL_PADDING.y);
}
