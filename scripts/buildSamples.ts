import { buildSample } from "@dev/sampleData/buildSample";
import { SAMPLE_NAMES } from "@dev/sampleData/sampleFile";
import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

const OUTPUT_DIRECTORY = path.join(__dirname, "../dev/public/samples");

const { values } = parseArgs({ options: { "keep-existing": { type: "boolean" } } });

async function buildSamples(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const name of SAMPLE_NAMES) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.json`);
    if (values["keep-existing"] && existsSync(outputPath)) continue;
    console.log(`Building sample data: ${name}`);
    await writeFile(outputPath, JSON.stringify(await buildSample(name)));
  }
}

void buildSamples();
