const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config")
const { withSentryConfig } = require("@sentry/react-native/metro")

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Resolves absolute imports such as "app/App" from the project root.
  resolver: { nodeModulesPaths: [__dirname] },
})

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false })
