import { execFileSync } from "node:child_process"

import { defineConfig } from "@playwright/test"

const PORT = 5183
const LOCAL_URL = `http://127.0.0.1:${PORT}`
const { CHROMIUM_PATH, PREVIEW_URL } = process.env

// Workers load this file again and inherit the variable, so one run has one output directory.
process.env.E2E_RUN_ID ??= String(process.pid)

export default defineConfig({
  testDir: "e2e",
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.screenshots.ts" },
  ],
  reporter: "list",
  // The simulated locks run in real time, so a starved browser would cause timeouts.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL ?? LOCAL_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath:
        CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
    },
  },
  webServer: PREVIEW_URL
    ? undefined
    : { command: `npm run dev -- --port ${PORT} --strictPort`, url: LOCAL_URL, timeout: 120_000 },
})
