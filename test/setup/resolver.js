const resolveWithReanimated = require("react-native-reanimated/jest/resolver")

// The CommonJS builds of these packages raise false worklet errors, so tests load their source.
const SOURCE_PACKAGES =
  /^(@gorhom\/bottom-sheet|react-native-gesture-handler|react-native-reorderable-list)/

function selectSourceEntry(manifest) {
  return { ...manifest, main: manifest["react-native"] ?? manifest.main }
}

module.exports = (request, options) =>
  resolveWithReanimated(
    request,
    SOURCE_PACKAGES.test(request) ? { ...options, packageFilter: selectSourceEntry } : options,
  )
