export const METRIC_KINDS = ["area", "color", "border", "size"] as const;
export type MetricKind = (typeof METRIC_KINDS)[number];

export type MetricValues = Record<MetricKind, number | null>;
