const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}"];

const PURE_LAYERS = ["lib/geometry", "lib/rules", "lib/analysis", "lib/report", "lib/backup"];
const BELOW_UI_LAYERS = ["constants", "lib/operations", ...PURE_LAYERS];

/** The directories of client/ that each layer may import, besides itself and types. */
const ALLOWED_IMPORTS = {
  navigation: ["screens", "components", "hooks", "contexts", ...BELOW_UI_LAYERS],
  screens: ["components", "hooks", "contexts", ...BELOW_UI_LAYERS],
  components: ["hooks", "contexts", ...BELOW_UI_LAYERS],
  hooks: ["contexts", ...BELOW_UI_LAYERS],
  contexts: ["constants"],
  "lib/operations": ["constants", "lib/database", ...PURE_LAYERS],
  "lib/database": ["constants"],
  "lib/report": ["constants", "lib/geometry", "lib/rules"],
  "lib/backup": ["constants", "lib/rules"],
  "lib/rules": ["constants", "lib/geometry"],
  "lib/analysis": ["constants", "lib/geometry"],
  "lib/geometry": [],
  "lib/device": ["constants"],
  constants: [],
  types: [],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `client/${layer}`,
    from: "client",
    except: [...new Set([layer, "types", ...allowedLayers])],
    message: "See ALLOWED_IMPORTS in eslint.config.js.",
  })),
  {
    target: ["client/App.tsx", "client/registerApp.tsx"],
    from: "client/lib/device",
    message: "Only an entry point imports the device adapters.",
  },
  {
    target: "client",
    from: ["dev", "tests", "e2e", "scripts"],
    message: "Development code must not reach the production bundle.",
  },
];

const HERMES_MESSAGE = "Hermes lacks it, although Node and Chromium have it.";
const ENTRY_MESSAGE = "Pass a stand-in from a dev entry point instead of branching.";

const RESTRICTED_GLOBALS = [
  ...["Buffer", "crypto", "structuredClone", "document", "localStorage"].map((name) => ({
    name,
    message: HERMES_MESSAGE,
  })),
  { name: "__DEV__", message: ENTRY_MESSAGE },
];

const RESTRICTED_PROPERTIES = [
  { property: "toSorted" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const RESTRICTED_SYNTAX = [
  {
    selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
    message: ENTRY_MESSAGE,
  },
  {
    selector:
      "CallExpression[callee.name=/^(runRead|runTransaction)$/] > :function Identifier[name=/^(services|database)$/]",
    message: "Use the callback's handle. A second lock inside this one would never be granted.",
  },
  {
    selector:
      "BinaryExpression[left.property.name='status'][right.value=/^(active|archived|removed)$/]",
    message: "Read SPOT_STATUS_RULES, so that the compiler finds every use for a new status.",
  },
  {
    selector:
      "CallExpression[callee.name=/^format(Short)?Date$|^formatMonth$/] > :matches([name='takenAt'], [property.name='takenAt'])",
    message: "Display takenOn, which does not change with the time zone.",
  },
];

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "android", "ios", "test-results", "playwright-report"] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      "max-lines": ["error", 250],
      "no-empty": "error",
      // These rules parse every imported package, and TypeScript reports the same errors.
      "import/default": "off",
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/ban-ts-comment": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["{client,dev,scripts}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: "tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
    },
  },
  {
    files: ["client/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-nodejs-modules": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "no-restricted-globals": ["error", ...RESTRICTED_GLOBALS],
      "no-restricted-properties": ["error", ...RESTRICTED_PROPERTIES],
      "no-restricted-syntax": ["error", ...RESTRICTED_SYNTAX],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      "no-restricted-properties": [
        "error",
        {
          object: "userEvent",
          property: "press",
          message:
            "It starts the real-time double-tap guard, which drops later presses. Use fireEvent.press.",
        },
      ],
    },
  },
]);
