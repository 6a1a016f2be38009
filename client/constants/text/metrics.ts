import type { MetricKind } from "@/types/metric";

import {
  formatAreaChange,
  formatColorDifference,
  formatIrregularity,
  formatMillimeters,
} from "./formats";

interface MetricText {
  label: string;
  /** For a segment of the trend chart. */
  shortLabel: string;
  explanation: string;
  formatValue: (value: number | null) => string;
}

export const METRIC_TEXT: Record<MetricKind, MetricText> = {
  area: {
    label: "Area",
    shortLabel: "Area",
    explanation: "How much larger or smaller the spot's outline is than in the baseline.",
    formatValue: formatAreaChange,
  },
  color: {
    label: "Color diff.",
    shortLabel: "Color",
    explanation:
      "How far the spot's average color has moved from the baseline; a tan can both cause and hide a difference.",
    formatValue: formatColorDifference,
  },
  border: {
    label: "Border",
    shortLabel: "Border",
    explanation: "How irregular the outline is: a circle scores 1, and a more uneven edge higher.",
    formatValue: formatIrregularity,
  },
  size: {
    label: "Size",
    shortLabel: "Size",
    explanation: "The longest distance across the spot, measured against a coin or a ruler.",
    formatValue: formatMillimeters,
  },
};

export const DISTANCE_UNCHECKED_NOTE = "Distance could not be checked, so the area may be off.";
