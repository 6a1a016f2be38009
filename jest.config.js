// The reminder tests need a time zone with daylight saving time.
process.env.TZ = "America/New_York";

/** Name prefixes of the packages that ship ES modules, Flow or JSX. */
const TRANSFORMED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@react-navigation",
  "standard-navigation",
  "@noble",
  "@notifee",
  "@scure",
  "@shopify",
  "d3-",
  "internmap",
  "p-limit",
  "p-timeout",
  "react-error-boundary",
  "uuid",
  "yocto-queue",
];

const SCRIPT_PATTERN = "\\.(mjs|[jt]sx?)$";

const sharedConfig = {
  modulePathIgnorePatterns: ["<rootDir>/(dev/)?(dist|\\.expo)/"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/client/$1",
    "^@(dev|tests)/(.*)$": "<rootDir>/$1/$2",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
  // A global lookup through Jest's sandbox is slow enough to dominate per-pixel loops.
  sandboxInjectedGlobals: ["Math"],
};

/** The flows that reach every `Platform.OS` branch of the UI: overlays, toasts, pickers and tabs. */
const PLATFORM_FLOWS = ["appLock", "launch", "reviewDates", "settings", "spotForm"];

function createPlatformProject(platform, flowPattern) {
  const caller = { name: "metro", bundler: "jest", platform, supportsReactCompiler: true };
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/tests/setup/skiaEnvironment.js",
    testMatch: [
      flowPattern,
      "<rootDir>/{client,dev}/**/*.test.tsx",
      "<rootDir>/client/lib/device/**/*.test.ts",
    ],
    resolver: "react-native-worklets/jest/resolver",
    transform: { [SCRIPT_PATTERN]: ["babel-jest", { caller }] },
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "@shopify/react-native-skia/jestSetup",
      "<rootDir>/tests/setup/mockNativeModules.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/setup/configureRenderer.ts"],
  };
}

module.exports = {
  testTimeout: 60_000,
  maxWorkers: "100%",
  testSequencer: "<rootDir>/tests/setup/cacheWarmingSequencer.js",
  // A worker keeps memory from each suite that renders the app, and would approach the heap limit.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironment: "node",
      transform: { [SCRIPT_PATTERN]: "babel-jest" },
      testMatch: ["<rootDir>/{client,dev,plugins,scripts,tests}/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "/client/lib/device/"],
    },
    createPlatformProject("ios", "<rootDir>/tests/**/*.test.tsx"),
    createPlatformProject("android", `<rootDir>/tests/flows/{${PLATFORM_FLOWS.join()}}.test.tsx`),
  ],
};
