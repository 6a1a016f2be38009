import { spawnSync } from "node:child_process";
import path from "node:path";

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error(
    "Usage: npm run capture:screenshots -- DIRECTORY [SPEC_FILTER] [PLAYWRIGHT_OPTIONS]",
  );
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve("@playwright/test/cli"),
    "test",
    ...(playwrightArguments.length > 0 ? playwrightArguments : ["e2e/screens"]),
  ],
  {
    stdio: "inherit",
    env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
  },
);
process.exit(status ?? 1);
