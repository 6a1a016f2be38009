import { compact } from "es-toolkit";

import { getAttentionLabel } from "@/constants/text/attention";
import { DOCUMENT_TEXT, formatReasons } from "@/constants/text/reportDocument";
import { formatSymptoms } from "@/constants/text/spot";
import { isWarning } from "@/lib/rules/attention/attention";
import { findRemoval } from "@/lib/rules/visits/visitOrder";
import type { Urgency } from "@/types/attention";
import type { SpotDetail } from "@/types/spotViews";

import { type Block, createTextBlock, joinBlocks, stackBlocks } from "../layout/blocks";
import { CONTENT_WIDTH, PANEL_PADDING } from "../layout/metrics";
import { getSpotGroup } from "../spotGroups";

const TEXT_WIDTH = CONTENT_WIDTH - 2 * PANEL_PADDING.x;
const FINDING_GAP = 2;

export interface Finding {
  text: string;
  /** The urgency that the finding raises; null for a plain statement. */
  urgency: Urgency | null;
}

/** What the records say about the spot now, the most urgent first. */
export function listFindings(detail: SpotDetail): Finding[] {
  if (getSpotGroup(detail) === "removed") {
    const removedOn = findRemoval(detail.visits)?.visitedOn ?? null;
    return [{ text: DOCUMENT_TEXT.formatRemoval(removedOn), urgency: null }];
  }

  const { assessment, currentSymptoms, uncountedPhotoCount, photos } = detail;
  const warning = assessment?.earlierWarning;
  return compact<Finding | false | null | undefined>([
    currentSymptoms.length > 0 && {
      text: DOCUMENT_TEXT.formatCurrentSymptoms(formatSymptoms(currentSymptoms).toLowerCase()),
      urgency: "symptom",
    },
    warning && {
      text: DOCUMENT_TEXT.formatEarlierWarning(
        getAttentionLabel(warning.attention),
        warning.takenOn,
        formatReasons(warning.attention.reasons),
      ),
      urgency: warning.attention.status,
    },
    getLatestFinding(detail),
    uncountedPhotoCount > 0 && {
      text: DOCUMENT_TEXT.formatPhotosBeforeBaseline(uncountedPhotoCount, photos[0].takenOn),
      urgency: null,
    },
  ]);
}

export function createFindingsPanel(detail: SpotDetail): Block {
  const paragraphs = listFindings(detail).map(({ text, urgency }) =>
    createTextBlock(text, urgency === null ? "body" : "strong", TEXT_WIDTH),
  );
  const tone = getSpotGroup(detail) === "flagged" ? detail.urgency : "neutral";
  return joinBlocks(`panel ${tone}`, [stackBlocks(paragraphs, FINDING_GAP)], 2 * PANEL_PADDING.y);
}

function getLatestFinding({ assessment, latestPhoto }: SpotDetail): Finding {
  if (assessment === null || latestPhoto === null) {
    return { text: DOCUMENT_TEXT.noPhotosReason, urgency: null };
  }
  const { attention, earlierWarning } = assessment;
  const reasonText = formatReasons(attention.reasons);
  // The report may not picture an unusable photo, so its date says which one is meant.
  const needsDate = earlierWarning !== null || attention.status === "unavailable";
  return {
    text: needsDate ? DOCUMENT_TEXT.formatLatestPhoto(latestPhoto.takenOn, reasonText) : reasonText,
    urgency: isWarning(attention) ? attention.status : null,
  };
}
