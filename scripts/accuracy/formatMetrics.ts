import type { Metric } from "./getMetrics";

const UNIT_FORMATS = {
  jaccard: { digitCount: 3, suffix: "" },
  percent: { digitCount: 1, suffix: "%" },
  points: { digitCount: 1, suffix: " points" },
  count: { digitCount: 2, suffix: "" },
};

/** Returns a plain-text table with one metric per row. */
export function formatMetrics(metrics: Metric[]): string {
  const rows = [["Metric", "Cases", "Result", "Target", ""], ...metrics.map(getCells)];
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column].length)));
  return rows
    .map((row) => row.map((cell, column) => cell.padEnd(widths[column])))
    .map((cells) => cells.join("  ").trimEnd())
    .join("\n");
}

function getCells({ name, unit, value, caseCount, target: [operator, bound] }: Metric): string[] {
  const { digitCount, suffix } = UNIT_FORMATS[unit];
  const targetText = `${operator} ${bound}${suffix}`;
  const isMet = operator === "≥" ? value >= bound : value <= bound;
  const valueText = value.toFixed(digitCount) + suffix;
  return [name, String(caseCount), valueText, targetText, isMet ? "met" : "MISSED"];
}
