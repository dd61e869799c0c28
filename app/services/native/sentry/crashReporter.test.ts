import * as Sentry from "@sentry/react-native"
import { NativeModules } from "react-native"

import type { CrashReporter } from "app/services/AppServices"

import { createCrashReporter } from "./crashReporter"

// The real JavaScript SDK runs over a native module that records what would leave JavaScript.
jest.mock("@sentry/react-native", () => {
  jest.useFakeTimers({ advanceTimers: true })
  const methods = new Map()
  jest.requireActual("react-native").NativeModules.RNSentry = new Proxy(
    {},
    {
      get: (_, name) =>
        methods.get(name) ??
        methods
          .set(
            name,
            jest.fn(() => Promise.resolve(null)),
          )
          .get(name),
    },
  )
  return jest.requireActual("@sentry/react-native")
})

const native: Record<
  "initNativeSdk" | "captureEnvelope" | "addBreadcrumb" | "fetchNativeDeviceContexts",
  jest.Mock
> = NativeModules.RNSentry

const LINK_SECRET = "qJx-Lw_ZrTkEaVbNmCyUoPiHgFdSsAzXcQeRtYuIoWk"
const LINK = `digitallockcontrol://share/1/${LINK_SECRET}.ShortData/end`
const CASES = [
  { name: "a 4-digit PIN", text: "pin=7351", secrets: [/(?<![\w.-])7351(?![\w.-])/] },
  { name: "an 8-digit PIN", text: "PIN 73519046 was rejected", secrets: [/73519046/] },
  { name: "a base64url credential", text: `credential ${LINK_SECRET}`, secrets: [/ZrTkEaVb/] },
  { name: "a hex credential", text: "key c0ffeeab5eedfacade1dea", secrets: [/c0ffeeab/] },
  { name: "a share link", text: `Cannot open\n${LINK}`, secrets: [/ZrTkEaVb/, /ShortData/] },
  {
    name: "a truncated share link",
    text: `Cannot open\n${LINK.slice(0, 45)}`,
    secrets: [/ZrTkEaVb/],
  },
  {
    name: "a wrapped share link",
    text: LINK.replace(/.{24}/g, "$&\n"),
    secrets: [/ZrTkEaVb/, /ShortData/],
  },
  {
    name: "a share link in a mailto URL",
    text: `Unable to open URL: mailto:?body=${encodeURIComponent(`Open ${LINK}`)}`,
    secrets: [/ZrTkEaVb/, /ShortData/],
  },
]

let reporter: CrashReporter

/** Sets the global that Sentry's Metro plugin generates from `sentry.options.json`. */
function startReporter(options: object | undefined) {
  Object.assign(globalThis, { __SENTRY_OPTIONS__: options, __DEV__: false })
  jest.clearAllMocks()
  Sentry.getIsolationScope().clearBreadcrumbs()
  native.initNativeSdk.mockResolvedValue(true)
  native.fetchNativeDeviceContexts.mockResolvedValue(null)
  reporter = createCrashReporter()
}

async function getSentText() {
  await Sentry.flush()
  return native.captureEnvelope.mock.calls.map(([base64]) => atob(base64)).join("\n")
}

describe("with a DSN", () => {
  beforeEach(() => startReporter({ dsn: "https://key@sentry.invalid/1" }))

  test("starts the native SDK with that DSN", () => {
    expect(native.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({ dsn: "https://key@sentry.invalid/1" }),
    )
  })

  test("sends an error with the screen and command breadcrumbs", async () => {
    reporter.addBreadcrumb({ category: "screen", name: "LockDetail" })
    reporter.addBreadcrumb({ category: "command", action: "unlock", result: "timeout" })

    reporter.capture(new Error("Frame length is 0"))

    expect(await getSentText()).toMatch(
      /(?=.*Frame length is 0)(?=.*LockDetail)(?=.*unlock: timeout)/,
    )
  })

  test("keeps the stack frames that symbolication needs", async () => {
    const error = new Error("Frame is empty")
    error.stack = "Error: Frame is empty\n    at decode (address at index.android.bundle:1:482913)"

    reporter.capture(error)

    expect(await getSentText()).toMatch(/"filename":"app:\/\/\/\w[\w.]+bundle".*"colno":48291\d/)
  })

  describe.each(CASES)("$name does not leave JavaScript", ({ text, secrets }) => {
    test.each<[string, () => void]>([
      ["in an error", () => reporter.capture(new Error(text))],
      [
        "in an error's cause",
        () => reporter.capture(new Error("Import failed", { cause: new Error(text) })),
      ],
      ["in a thrown string", () => reporter.capture(text)],
      ["in a thrown object", () => reporter.capture({ input: text })],
      ["in an app breadcrumb", () => reporter.addBreadcrumb({ category: "screen", name: text })],
      [
        "in a network breadcrumb",
        () => Sentry.addBreadcrumb({ category: "xhr", data: { url: text } }),
      ],
      [
        "in a request URL",
        () => Sentry.captureEvent({ message: "Request failed", request: { url: text } }),
      ],
      [
        "in a native breadcrumb",
        () =>
          native.fetchNativeDeviceContexts.mockResolvedValue({
            breadcrumbs: [{ category: "touch", message: text }],
          }),
      ],
    ])("%s", async (title, placeSecret) => {
      placeSecret()
      reporter.capture(new Error(`Marker ${title}`))

      const output = (await getSentText()) + JSON.stringify(native.addBreadcrumb.mock.calls)

      expect(output).toContain("Marker")
      expect(secrets.filter((secret) => secret.test(output))).toEqual([])
    })
  })
})

test("without a DSN, nothing is started or sent", async () => {
  startReporter(undefined)

  reporter.capture(new Error("Frame length is 0"))

  expect(await getSentText()).toBe("")
  expect(native.initNativeSdk).not.toHaveBeenCalled()
})
