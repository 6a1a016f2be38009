import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const ROOT_DIRECTORY = join(__dirname, "..");
const DIAGNOSIS_PATTERN =
  /\b(benign|malignan\w*|melanoma\w*|cancer\w*|carcinoma\w*|tumou?r\w*|dysplas\w*|nev(us|i)|keratos\w*|precancer\w*|harmless|suspicious)\b/gi;

function listTextFiles(directory) {
  return readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((path) => /\.(tsx?|md)$/.test(path) && !path.includes(".test."))
    .map((path) => join(directory, path));
}

it("finds no diagnosis word in the app's source, config or docs", () => {
  const paths = [...listTextFiles("client"), ...listTextFiles("docs"), "README.md", "app.json"];

  const findings = paths.flatMap((path) => {
    const words = readFileSync(join(ROOT_DIRECTORY, path), "utf8").match(DIAGNOSIS_PATTERN) ?? [];
    return words.map((word) => `${path}: ${word}`);
  });

  expect(findings).toEqual([]);
});
