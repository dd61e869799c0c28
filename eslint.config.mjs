import js from "@eslint/js"
import { defineConfig, globalIgnores } from "eslint/config"
import jest from "eslint-plugin-jest"
import reactHooks from "eslint-plugin-react-hooks"
import simpleImportSort from "eslint-plugin-simple-import-sort"
import globals from "globals"
import tseslint from "typescript-eslint"

const JEST_FILES = ["**/*.test.{ts,tsx}", "test/**"]
const TEST_FILES = [...JEST_FILES, "e2e/**"]
const PRODUCTION_FILES = ["index.js", "app/**", "core/**"]
const HERMES_FILES = [...PRODUCTION_FILES, "dev/{fakes,fixtures,phone,simulator}/**"]

const WHOLE_LIBRARIES = {
  regex: "^(lodash|date-fns)$",
  allowTypeImports: true,
  message: "Metro does not tree-shake. Import by function, as in lodash/sortBy.",
}
const PARENT_DIRECTORIES = {
  regex: "^\\.\\./",
  message: "Use an absolute path (app/…, core/…) across directories.",
}
const DEVELOPMENT_CODE = {
  regex: "^(\\./)?(bench|dev|e2e|scripts|test)/",
  message: "Production code must not import development or test code.",
}
const NODE_MODULES = { regex: "^node:", message: "Node modules do not exist on the phone." }
const NATIVE_LIBRARIES = {
  group: [
    "@react-native-async-storage/async-storage",
    "@react-native-clipboard/clipboard",
    "@react-native-community/datetimepicker",
    "@sayem314/react-native-keep-awake",
    "@sentry/react-native",
    "react-native-ble-plx",
    "react-native-bootsplash",
    "react-native-device-info",
    "react-native-fs",
    "react-native-get-random-values",
    "react-native-haptic-feedback",
    "react-native-keychain",
    "react-native-localize",
    "react-native-permissions",
    "react-native-share",
  ],
  message: "Wrap native libraries in app/services/native and use them through AppServices.",
}
const NATIVE_APIS = {
  regex: "^react-native$",
  importNames: ["AppState", "Linking", "PermissionsAndroid", "Share"],
  message: "Use the matching member of AppServices.",
}
const NATIVE_ADAPTERS = {
  regex: "^((\\./)?app/services|\\./services|\\.)/native/",
  message: "Only the phone entry points import app/services/native.",
}
const SCREENS = { regex: "^app/screens/", message: "Only navigators and screens import screens." }
const VIEWS = {
  regex: "^app/(components|navigators|screens)/",
  message: "Imports point one way: screens → models → core.",
}
const APP_AND_FRAMEWORKS = {
  regex: "^(app/|@react-|(react|mobx)($|[-/]))",
  message: "core must not depend on app, React, React Native or MobX.",
}

const NATIVE_CODE = [NATIVE_LIBRARIES, NATIVE_APIS, NATIVE_ADAPTERS]
const PRODUCTION_IMPORTS = [PARENT_DIRECTORIES, DEVELOPMENT_CODE, NODE_MODULES]

const HERMES_MESSAGE = "This API is missing or incorrect on Hermes."
const HERMES_GLOBALS = [
  "Buffer",
  "Iterator",
  "structuredClone",
  "TextDecoder",
  "URL",
  "URLSearchParams",
]
const HERMES_PROPERTIES = [
  { object: "AbortSignal", property: "any" },
  { object: "AbortSignal", property: "timeout" },
  { object: "Array", property: "fromAsync" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "Symbol", property: "asyncDispose" },
  { object: "Symbol", property: "dispose" },
  { object: "Uint8Array", property: "fromBase64" },
  { object: "Uint8Array", property: "fromHex" },
  { property: "throwIfAborted" },
  { property: "toBase64" },
  { property: "toHex" },
  { property: "toSorted" },
]
const HERMES_SYNTAX = [
  {
    selector:
      "MemberExpression[object.callee.property.name=/^(entries|keys|matchAll|values)$/]" +
      "[object.callee.object.name!='Object']" +
      "[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]",
    message: "Hermes has no iterator helpers. Spread the iterator into an array first.",
  },
  { selector: "VariableDeclaration[kind=/using$/]", message: "Hermes has no Symbol.dispose." },
  {
    selector:
      "CallExpression[callee.property.name=/^add(All)?$/] > ObjectExpression > [key.name='signal']",
    message: "p-queue's signal option calls throwIfAborted, which Hermes lacks.",
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: "Pass platform differences in through AppServices.",
  },
]

/** For a file that several calls match, the last call replaces the earlier ones. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [WHOLE_LIBRARIES, ...patterns] }] },
  }
}

export default defineConfig(
  globalIgnores(["android", "build", "coverage", "ios", "test-results", "vendor"]),
  js.configs.recommended,
  {
    linterOptions: { noInlineConfig: true },
    plugins: { "simple-import-sort": simpleImportSort },
    rules: {
      eqeqeq: "error",
      "no-restricted-imports": ["error", { patterns: [WHOLE_LIBRARIES] }],
      "simple-import-sort/imports": [
        "error",
        {
          groups: [
            ["^\\u0000"],
            ["^node:"],
            ["^@?\\w"],
            ["^(app|assets|core|dev|test)/"],
            ["^\\."],
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.{js,cjs,mjs}"],
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
  },
  { files: ["**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ["tsconfig.json", "dev/tsconfig.json"],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  { files: TEST_FILES, extends: [tseslint.configs.recommended] },
  {
    files: JEST_FILES,
    plugins: { jest },
    languageOptions: { globals: globals.jest },
    rules: {
      // A jest.mock factory cannot use the file's imports.
      "@typescript-eslint/no-require-imports": "off",
      "jest/consistent-test-it": ["error", { fn: "test", withinDescribe: "test" }],
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect", "expect*"] }],
      "jest/no-disabled-tests": "error",
      "jest/no-focused-tests": "error",
      "jest/no-identical-title": "error",
      "jest/valid-expect": "error",
    },
  },
  { files: PRODUCTION_FILES, rules: { "no-console": "error" } },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        ...HERMES_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": ["error", ...HERMES_SYNTAX],
    },
  },
  restrictImports(["dev/**"], NATIVE_CODE),
  restrictImports(["dev/{fakes,fixtures,simulator}/**"], [...NATIVE_CODE, NODE_MODULES]),
  restrictImports(["dev/phone/**"], [NODE_MODULES]),
  restrictImports(["index.js"], PRODUCTION_IMPORTS),
  restrictImports(["app/**"], [...PRODUCTION_IMPORTS, ...NATIVE_CODE]),
  restrictImports(
    ["app/{components,config,i18n,theme,utils}/**"],
    [...PRODUCTION_IMPORTS, ...NATIVE_CODE, SCREENS],
  ),
  restrictImports(["app/{models,services}/**"], [...PRODUCTION_IMPORTS, ...NATIVE_CODE, VIEWS]),
  restrictImports(["app/services/native/**"], [...PRODUCTION_IMPORTS, SCREENS]),
  restrictImports(["core/**"], [...PRODUCTION_IMPORTS, NATIVE_LIBRARIES, APP_AND_FRAMEWORKS]),
)
