import type { ReactElement } from "react";

import { getAttentionLabel } from "@/constants/text/attention";
import type { ColorToken } from "@/constants/theme";
import type { Attention, AttentionLevel } from "@/types/attention";

import { Badge } from "./Badge";
import type { IconName } from "./Icon";

export interface AttentionAppearance {
  icon: IconName;
  color: ColorToken;
  fill: ColorToken;
}

const LEVEL_APPEARANCES: Record<AttentionLevel, AttentionAppearance> = {
  low: { icon: "minus", color: "low", fill: "lowFill" },
  moderate: { icon: "eye", color: "moderate", fill: "moderateFill" },
  elevated: { icon: "alert-circle", color: "elevated", fill: "elevatedFill" },
  unavailable: { icon: "help-circle", color: "textMuted", fill: "surfaceRaised" },
};

/** A low level whose size is unchecked must not look like a verified low. */
export function getAttentionAppearance(attention: Attention): AttentionAppearance {
  return LEVEL_APPEARANCES[attention.isSizeUnchecked ? "unavailable" : attention.level];
}

export function AttentionChip({ attention }: { attention: Attention }): ReactElement {
  return <Badge label={getAttentionLabel(attention)} {...getAttentionAppearance(attention)} />;
}
