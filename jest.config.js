const ESM_PACKAGES = [
  "uuid",
  "p-limit",
  "p-timeout",
  "yocto-queue",
  "@scure",
  "d3-.*",
  "internmap",
];

module.exports = {
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{client,dev,scripts,tests}/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "/client/lib/device/"],
      moduleNameMapper: {
        "^@/(.*)$": "<rootDir>/client/$1",
        "^@(dev|tests)/(.*)$": "<rootDir>/$1/$2",
      },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")})/)`],
    },
  ],
};
