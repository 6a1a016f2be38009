const ENTRY_PATH = "/client/index.ts";
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|e2e|scripts|tests)\/|^\/client\/.*\.test\.tsx?$/;

/** `sourcePaths` are the `sources` of a bundle's source map, which start at the project root. */
export function findBundleErrors(sourcePaths: string[]): string[] {
  const errors = sourcePaths
    .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `development module in the bundle: ${sourcePath}`);

  // A change in the format of the paths would otherwise let every bundle pass.
  if (!sourcePaths.includes(ENTRY_PATH)) errors.push(`entry not in the bundle: ${ENTRY_PATH}`);
  return errors;
}
