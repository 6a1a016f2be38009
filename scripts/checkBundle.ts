import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { findBundleErrors } from "./findBundleErrors";

const ROOT_DIRECTORY = path.join(__dirname, "..");
const PLATFORMS = ["ios", "android"];

function exportBundles(outputDirectory: string): void {
  const options = ["--output-dir", outputDirectory, "--source-maps"];
  // The Hermes compiler has no Linux binary for Arm. Bytecode does not affect the module list.
  if (process.platform === "linux" && process.arch !== "x64") options.push("--no-bytecode");

  execFileSync("npx", ["expo", "export", ...options], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });
}

function readSourcePaths(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  return fs
    .readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => fs.readFileSync(path.join(bundleDirectory, fileName), "utf8"))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

function checkBundles(): void {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "dapple-bundle-"));
  try {
    exportBundles(outputDirectory);
    for (const platform of PLATFORMS) {
      const sourcePaths = readSourcePaths(outputDirectory, platform);
      const errors = findBundleErrors(sourcePaths);
      console.log(`${platform}: ${sourcePaths.length} modules, ${errors.length} errors`);
      for (const error of errors) console.error(`  ${error}`);
      if (errors.length > 0) process.exitCode = 1;
    }
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
}

checkBundles();
