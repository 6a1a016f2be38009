import { findBundleErrors } from "./findBundleErrors";

const ENTRY_PATH = "/client/index.ts";

it.each(["/dev/fakeBilling.ts", "/tests/setup/nodeCipher.ts", "/client/App.test.tsx"])(
  "reports %s",
  (sourcePath) => {
    expect(findBundleErrors([ENTRY_PATH, sourcePath])).toEqual([
      expect.stringContaining(sourcePath),
    ]);
  },
);

it.each(["/client/lib/device/clock.ts", "/node_modules/library/dev/index.js"])(
  "accepts %s",
  (sourcePath) => {
    expect(findBundleErrors([ENTRY_PATH, sourcePath])).toEqual([]);
  },
);

it("reports a source map that lacks the entry", () => {
  expect(findBundleErrors(["client/index.ts"])).toEqual([expect.stringContaining(ENTRY_PATH)]);
});
