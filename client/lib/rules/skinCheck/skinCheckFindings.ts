import { sortBy } from "es-toolkit";

import { isWarning } from "@/lib/rules/attention/attention";
import { getUrgencyRank } from "@/lib/rules/attention/urgency";
import type { Urgency } from "@/types/attention";
import { FINDING_KINDS, type FindingKind, type SkinCheckStep } from "@/types/skinCheck";
import type { SpotOverview } from "@/types/spotViews";
import type { ZoneOverview } from "@/types/zone";

const WARNING_KINDS: FindingKind[] = ["changeMeasured", "attentionStanding", "marksUnanswered"];

export interface Finding {
  kind: FindingKind;
  steps: SkinCheckStep[];
}

/** Most important first. A standing warning and unanswered marks count with any outcome. */
export function listStepFindings(step: SkinCheckStep): FindingKind[] {
  const isPhotographed = step.outcome === "photographed";
  const findings =
    step.kind === "spot"
      ? getSpotFindings(step.overview, isPhotographed)
      : getZoneFindings(step.overview, isPhotographed);
  return FINDING_KINDS.filter((kind) => findings[kind]);
}

/** Most important first, without the kinds that no step has. */
export function summarizeFindings(steps: SkinCheckStep[]): Finding[] {
  return FINDING_KINDS.map((kind) => ({
    kind,
    steps: steps.filter((step) => listStepFindings(step).includes(kind)),
  })).filter((finding) => finding.steps.length > 0);
}

/** That of its most urgent step, where a symptom ranks as elevated. A missing result has none. */
export function getFindingSeverity({ kind, steps }: Finding): "elevated" | "moderate" | "none" {
  if (!WARNING_KINDS.includes(kind)) return "none";
  const ranks = steps.map((step) => getUrgencyRank(getStepUrgency(step)));
  return ranks.includes(getUrgencyRank("elevated")) ? "elevated" : "moderate";
}

/** The photographed spots, and any other spot of the check that needs attention. */
export function listReportSpotIds(steps: SkinCheckStep[]): string[] {
  return steps
    .filter(({ kind }) => kind === "spot")
    .filter((step) => step.outcome === "photographed" || listStepFindings(step).length > 0)
    .map(({ id }) => id);
}

/** A measured change is confirmed once. A spot photo without a full result is always retaken. */
export function isRetakeAdvised(step: SkinCheckStep): boolean {
  const findings = listStepFindings(step);
  if (findings.includes("changeMeasured")) return step.newPhotoCount === 1;
  return findings.includes("unmeasured") || findings.includes("sizeUnchecked");
}

/** The most urgent first. A zone with a finding ranks with a moderate spot. */
export function sortStepsByUrgency(steps: SkinCheckStep[]): SkinCheckStep[] {
  return sortBy(steps, [(step) => getUrgencyRank(getStepUrgency(step))]);
}

function getStepUrgency(step: SkinCheckStep): Urgency {
  if (step.kind === "spot") return step.overview.urgency;
  return listStepFindings(step).length > 0 ? "moderate" : "noPhotos";
}

type FindingFlags = Partial<Record<FindingKind, boolean>>;

function getSpotFindings(
  { assessment, needsAttention }: SpotOverview,
  isPhotographed: boolean,
): FindingFlags {
  const attention = isPhotographed ? assessment?.attention : undefined;
  const changeMeasured = attention !== undefined && isWarning(attention);
  return {
    changeMeasured,
    attentionStanding: needsAttention && !changeMeasured,
    unmeasured: attention?.status === "unavailable",
    sizeUnchecked: attention?.status === "sizeUnchecked",
  };
}

function getZoneFindings(
  { latestPhoto, unansweredMarkCount, isSearchPending }: ZoneOverview,
  isPhotographed: boolean,
): FindingFlags {
  return {
    marksUnanswered: unansweredMarkCount > 0,
    zoneNotCompared:
      isPhotographed && (isSearchPending || latestPhoto?.searchStatus === "unaligned"),
  };
}
