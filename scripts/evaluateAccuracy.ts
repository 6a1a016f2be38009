import { writeFile } from "node:fs/promises";
import { parseArgs } from "node:util";

import { pick } from "es-toolkit";

import { readCases } from "./accuracy/corpus";
import { evaluateCases } from "./accuracy/evaluateCases";
import { formatMetrics } from "./accuracy/formatMetrics";
import { getMetrics } from "./accuracy/getMetrics";

async function evaluateAccuracy(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { output: { type: "string" } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error("Usage: npm run evaluate:accuracy -- DIRECTORY [--output FILE]");
  }
  const [directory] = positionals;

  const results = await evaluateCases(directory, await readCases(directory));
  console.log(formatMetrics(getMetrics(results)));
  if (values.output === undefined) return;

  const contours = results.contours.map((result) =>
    pick(result, ["id", "contour", "contourConfidence"]),
  );
  const pairs = results.pairs.map((result) =>
    pick(result, ["id", "isAligned", "relativeAreaPct", "colorDeltaE", "sharpness", "attention"]),
  );
  await writeFile(values.output, JSON.stringify({ contours, pairs }));
}

evaluateAccuracy().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
