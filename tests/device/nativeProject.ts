import { unzipSync } from "fflate";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules", "plugins"];

function runExpoTool(command: string, commandArguments: string[], cwd: string): string {
  return execFileSync(path.join(ROOT_DIRECTORY, "node_modules/.bin", command), commandArguments, {
    cwd,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

/** Runs `expo prebuild`, which needs no platform SDK. The caller deletes the returned directory. */
export function generateNativeProjects(): string {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "dapple-prebuild-"));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  const packagesDirectory = path.join(ROOT_DIRECTORY, "node_modules");
  fs.symlinkSync(packagesDirectory, path.join(projectDirectory, "node_modules"));
  const templatePath = path.join(packagesDirectory, "expo/template.tgz");
  runExpoTool("expo", ["prebuild", "--no-install", "--template", templatePath], projectDirectory);
  return projectDirectory;
}

export function runAutolinking(command: string, platform: "android" | "apple") {
  const commandArguments = [command, "--platform", platform, "--json"];
  return JSON.parse(runExpoTool("expo-modules-autolinking", commandArguments, ROOT_DIRECTORY));
}

/** The release manifests of the autolinked libraries, including those inside their bundled AARs. */
export function readLibraryManifests(): string[] {
  const expoModules: { projects: { sourceDir: string }[] }[] = runAutolinking(
    "resolve",
    "android",
  ).modules;
  const reactNativeModules: { platforms: { android: { sourceDir: string } } }[] = Object.values(
    runAutolinking("react-native-config", "android").dependencies,
  );
  return [
    ...expoModules.flatMap(({ projects }) => projects),
    ...reactNativeModules.map(({ platforms }) => platforms.android),
  ].flatMap(({ sourceDir }) => [
    ...readFiles(path.join(sourceDir, "src/main"), /AndroidManifest\w*\.xml$/).map(String),
    ...readFiles(path.join(sourceDir, "libs"), /\.aar$/).map(readAarManifest),
  ]);
}

function readFiles(directory: string, namePattern: RegExp): Buffer[] {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((name) => namePattern.test(name))
    .map((name) => fs.readFileSync(path.join(directory, name)));
}

function readAarManifest(aarBytes: Buffer): string {
  const entries = unzipSync(aarBytes, { filter: ({ name }) => name === "AndroidManifest.xml" });
  return Buffer.from(entries["AndroidManifest.xml"]).toString();
}

/** As in Gradle's manifest merger: the union of all permissions, less those marked for removal. */
export function mergePermissions(manifests: string[]): string[] {
  const tags = manifests.flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? []);
  const removedNames = tags
    .filter((tag) => tag.includes('tools:node="remove"'))
    .map(getPermissionName);
  const names = new Set(tags.map(getPermissionName));
  return [...names].filter((name) => !removedNames.includes(name)).sort();
}

function getPermissionName(tag: string): string {
  return tag.replace(/.*android:name="(?:android\.permission\.)?([^"]*)".*/s, "$1");
}
