const { version: runtimeVersion } = require("@babel/runtime/package.json")

module.exports = {
  // Without the runtime's version, Babel copies its newer helpers into every module that uses one.
  presets: [["module:@react-native/babel-preset", { enableBabelRuntime: runtimeVersion }]],
  // zod needs the namespace export transform. The worklets plugin must stay last.
  plugins: ["@babel/plugin-transform-export-namespace-from", "react-native-worklets/plugin"],
}
