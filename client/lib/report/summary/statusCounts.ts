import { compact, countBy, sortBy, sumBy, uniqBy } from "es-toolkit";

import { getAttentionLabel } from "@/constants/text/attention";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import type { SpotOverview } from "@/types/spotViews";

import { createChip, getSpotStatus, type Status, type Tone } from "../chips";
import { joinBlocks, type Block } from "../layout/blocks";
import { CHIP_HEIGHT, CONTENT_WIDTH, TITLE_GAP } from "../layout/metrics";
import { measureTextWidth } from "../layout/textWidth";

const TONE_ORDER: Tone[] = ["symptom", "elevated", "moderate", "unavailable", "low"];
/** A chip's icon and padding, and the gap after it. */
const CHIP_EXTRA_WIDTH = 32 + TITLE_GAP;

/** One chip for each status, with the number of spots that have it. */
export function createStatusCounts(spots: SpotOverview[]): Block {
  const statuses = sortBy(spots.flatMap(listStatuses), [({ tone }) => TONE_ORDER.indexOf(tone)]);
  const counts = countBy(statuses, ({ label }) => label);
  const countedStatuses = uniqBy(statuses, ({ label }) => label).map(({ tone, label }) => ({
    tone,
    label: `${label}: ${counts[label]}`,
  }));

  // All nine statuses together fit on two lines.
  const totalWidth = sumBy(
    countedStatuses,
    ({ label }) => measureTextWidth(label, "chip") + CHIP_EXTRA_WIDTH,
  );
  const secondLineHeight = totalWidth > CONTENT_WIDTH ? TITLE_GAP + CHIP_HEIGHT : 0;
  return joinBlocks("chip-row", countedStatuses.map(createChip), secondLineHeight);
}

function listStatuses(spot: SpotOverview): Status[] {
  const earlierAttention = spot.assessment?.earlierWarning?.attention;
  return compact<Status | false | undefined>([
    spot.currentSymptoms.length > 0 && { tone: "symptom", label: DOCUMENT_TEXT.withSymptoms },
    earlierAttention && {
      tone: earlierAttention.level,
      label: DOCUMENT_TEXT.formatEarlierLevel(getAttentionLabel(earlierAttention)),
    },
    getSpotStatus(spot),
  ]);
}
