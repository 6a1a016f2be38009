import type { Attention, AttentionReason } from "@/types/attention";

import { getReasonText } from "./attention";
import { formatTruncated } from "./formats";

const HEADLINES: Partial<Record<AttentionReason["kind"], string>> = {
  firstPhoto: "Nothing to compare yet",
  sizeUnchecked: "Size not compared",
  colorChange: "Color changed",
  borderRising: "Border more uneven",
  shapeChange: "Shape changed",
  localDarkening: "Part got darker",
  localLightening: "Part got lighter",
  spread: "Color spread",
};

/** The most important reason in a few words, such as "25% larger". */
export function formatHeadline({ level, reasons: [reason] }: Attention): string {
  if (reason.kind === "areaChange") {
    const percent = formatTruncated(Math.abs(reason.relativeAreaPct), 0);
    return `${percent}% ${reason.relativeAreaPct > 0 ? "larger" : "smaller"}`;
  }
  return (
    HEADLINES[reason.kind] ?? (level === "unavailable" ? "Not measured" : getReasonText(reason))
  );
}
