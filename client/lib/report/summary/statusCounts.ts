import { compact, countBy, sumBy, uniq } from "es-toolkit";

import { URGENCY_LABELS } from "@/constants/text/attention";
import { getUrgencyRank } from "@/lib/rules/attention/urgency";
import type { Urgency } from "@/types/attention";
import type { SpotOverview } from "@/types/spotViews";

import { CHIP_GAP, createChip } from "../chips";
import { type Block, joinBlocks } from "../layout/blocks";
import { CHIP_HEIGHT, CONTENT_WIDTH } from "../layout/metrics";

/** A spot counts under its urgency, and under its warning when a symptom outranks that. */
export function createStatusCounts(spots: SpotOverview[]): Block {
  const urgencies = spots.flatMap(({ urgency, assessment }) =>
    uniq(compact([urgency, assessment?.warning?.attention.status])),
  );
  const counts = countBy(urgencies, (urgency) => urgency);
  const chips = uniq<Urgency>(["symptom", ...urgencies])
    .filter((urgency) => urgency in counts)
    .sort((first, second) => getUrgencyRank(first) - getUrgencyRank(second))
    .map((urgency) => createChip(urgency, `${URGENCY_LABELS[urgency]}: ${counts[urgency]}`));

  // All urgencies together fit on two lines.
  const isWrapped = sumBy(chips, ({ width }) => width + CHIP_GAP) > CONTENT_WIDTH;
  return joinBlocks("chip-row", chips, isWrapped ? CHIP_GAP + CHIP_HEIGHT : 0);
}
