import path from "node:path"

import { transformAsync } from "@babel/core"
import { defineConfig, type Plugin } from "vite"

const PROJECT_ROOT = path.resolve(import.meta.dirname, "../..")

// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"]

const WORKLET_PACKAGES =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(gesture-handler|reorderable-list))\//

const PREBUNDLED_MODULES = [
  "@gorhom/bottom-sheet",
  "@gorhom/portal",
  "@react-navigation/bottom-tabs",
  "@react-navigation/native",
  "@react-navigation/native-stack",
  "@shopify/flash-list",
  "mobx",
  "mobx-react-lite",
  "react/jsx-dev-runtime",
  "react/jsx-runtime",
  "react-native-gesture-handler",
  "react-native-gesture-handler/ReanimatedSwipeable",
  "react-native-reanimated",
  "react-native-reorderable-list",
  "react-native-worklets",
]

/** Compiles Reanimated's worklets, as babel.config.js does for Metro. */
const workletsPlugin: Plugin = {
  name: "worklets",
  enforce: "pre",
  transform: {
    filter: { id: /\.(js|tsx?)$/, code: /worklet|react-native-(reanimated|gesture-handler)/ },
    async handler(code, id) {
      if (id.includes("node_modules") && !WORKLET_PACKAGES.test(id)) return null
      const result = await transformAsync(code, {
        filename: id,
        cwd: PROJECT_ROOT,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith(".ts") ? ["typescript"] : ["typescript", "jsx"] },
        plugins: ["react-native-worklets/plugin"],
      })
      return result?.code ? { code: result.code, map: JSON.stringify(result.map) } : null
    },
  },
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === "development"), global: "globalThis" }
  return {
    root: import.meta.dirname,
    define,
    plugins: [workletsPlugin],
    resolve: {
      alias: { "react-native": "react-native-web" },
      extensions: EXTENSIONS,
      tsconfigPaths: true,
    },
    oxc: { jsx: { runtime: "automatic" } },
    optimizeDeps: {
      // Vite finds the other dependencies at startup, by following the imports of index.html.
      include: PREBUNDLED_MODULES,
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { ".js": "jsx" },
        transform: { define },
      },
    },
    server: { host: "127.0.0.1" },
    preview: { host: "127.0.0.1" },
    build: {
      rolldownOptions: { moduleTypes: { ".js": "jsx" }, checks: { moduleLevelDirective: false } },
    },
  }
})
