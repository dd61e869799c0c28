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
  "nanoid",
  "p-queue",
  "p-timeout",
]

module.exports = {
  preset: "@react-native/jest-preset",
  roots: ["app", "core", "dev", "test"],
  modulePaths: ["<rootDir>"],
  resolver: "<rootDir>/test/setup/resolver.js",
  setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
  setupFilesAfterEnv: [
    "<rootDir>/test/setup/mockSafeArea.ts",
    "<rootDir>/test/setup/failOnConsoleOutput.ts",
  ],
  transform: { "\\.(m?js|tsx?)$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join("|")})/)`],
}
