import { writeFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import { pick } from "es-toolkit";

import { readCases } from "./accuracy/corpus";
import { evaluateCases } from "./accuracy/evaluateCases";
import { evaluateZonePairs } from "./accuracy/evaluateZonePairs";
import { formatMetrics } from "./accuracy/formatMetrics";
import { getMetrics } from "./accuracy/getMetrics";
import { getZoneMetrics } from "./accuracy/getZoneMetrics";

async function evaluateAccuracy(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { output: { type: "string" } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error("Usage: npm run evaluate:accuracy -- DIRECTORY [--output FILE]");
  }
  const [directory] = positionals;

  const cases = await readCases(directory);
  const results = await evaluateCases(directory, cases);
  const zoneResults = await evaluateZonePairs(directory, cases.zonePairs);
  const metrics = [...getMetrics(results), ...getZoneMetrics(zoneResults)];
  console.log(formatMetrics(metrics.filter(({ caseCount }) => caseCount > 0)));
  if (values.output === undefined) return;

  const contours = results.contours.map((result) =>
    pick(result, ["id", "contour", "contourConfidence"]),
  );
  const pairs = results.pairs.map((result) =>
    pick(result, ["id", "isAligned", "relativeAreaPct", "colorDeltaE", "sharpness", "attention"]),
  );
  const zonePairs = zoneResults.map((result) =>
    pick(result, ["id", "isAligned", "mappedLandmarks", "foundMarks"]),
  );
  await writeFile(values.output, JSON.stringify({ contours, pairs, zonePairs }));
}

evaluateAccuracy().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
