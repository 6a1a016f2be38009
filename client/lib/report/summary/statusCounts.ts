import { compact, countBy, sortBy, sumBy, uniqBy } from "es-toolkit";

import { getAttentionLabel, URGENCY_LABELS } from "@/constants/text/attention";
import { DOCUMENT_TEXT } from "@/constants/text/reportDocument";
import { getUrgencyRank } from "@/lib/rules/attention/urgency";
import type { Urgency } from "@/types/attention";
import type { SpotOverview } from "@/types/spotViews";

import { createChip, getLatestStatus } from "../chips";
import { type Block, joinBlocks } from "../layout/blocks";
import { CHIP_HEIGHT, CONTENT_WIDTH, TITLE_GAP } from "../layout/metrics";
import { measureTextWidth } from "../layout/textWidth";

interface Status {
  urgency: Urgency;
  label: string;
}

/** A chip's icon and padding, and the gap after it. */
const CHIP_EXTRA_WIDTH = 32 + TITLE_GAP;

/** One chip for each status, with the number of spots that have it. */
export function createStatusCounts(spots: SpotOverview[]): Block {
  const statuses = sortBy(spots.flatMap(listStatuses), [
    ({ urgency }) => getUrgencyRank(urgency),
    ({ urgency }) => urgency !== "symptom",
  ]);
  const counts = countBy(statuses, ({ label }) => label);
  const countedStatuses = uniqBy(statuses, ({ label }) => label).map(({ urgency, label }) => ({
    urgency,
    label: `${label}: ${counts[label]}`,
  }));

  // All statuses together fit on two lines.
  const totalWidth = sumBy(
    countedStatuses,
    ({ label }) => measureTextWidth(label, "chip") + CHIP_EXTRA_WIDTH,
  );
  const secondLineHeight = totalWidth > CONTENT_WIDTH ? TITLE_GAP + CHIP_HEIGHT : 0;
  return joinBlocks(
    "chip-row",
    countedStatuses.map(({ urgency, label }) => createChip(urgency, label)),
    secondLineHeight,
  );
}

function listStatuses(spot: SpotOverview): Status[] {
  const latestStatus = getLatestStatus(spot);
  const earlierAttention = spot.assessment?.earlierWarning?.attention;
  return compact<Status | false | undefined>([
    spot.currentSymptoms.length > 0 && { urgency: "symptom", label: URGENCY_LABELS.symptom },
    earlierAttention && {
      urgency: earlierAttention.status,
      label: DOCUMENT_TEXT.formatEarlierLevel(getAttentionLabel(earlierAttention)),
    },
    { urgency: latestStatus, label: URGENCY_LABELS[latestStatus] },
  ]);
}
