const ESM_PACKAGES = [
  "(jest-)?react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@exodus",
  "@gorhom",
  "@noble",
  "@sayem314",
  "@sentry",
  "@shopify",
  "cborg",
  "crypto-es",
  "mobx(-react-lite)?",
  "nanoid",
  "p-queue",
  "p-timeout",
]

// A zone with daylight saving, so that the tests of local days cross a clock change.
process.env.TZ = "Europe/London"

module.exports = {
  preset: "@react-native/jest-preset",
  roots: ["app", "core", "dev", "test"],
  modulePaths: ["<rootDir>"],
  // cborg has only an `import` export, which Jest does not resolve.
  moduleNameMapper: { "^cborg$": "<rootDir>/node_modules/cborg/cborg.js" },
  // With a cold cache, the first render also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  resolver: "<rootDir>/test/setup/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
  setupFilesAfterEnv: [
    "<rootDir>/test/setup/mockSafeArea.ts",
    "<rootDir>/test/setup/failOnConsoleOutput.ts",
  ],
  transform: { "\\.(m?js|tsx?)$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join("|")})/)`],
}
