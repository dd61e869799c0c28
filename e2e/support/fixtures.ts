import { expect, test as base } from "@playwright/test"

import { captureScreenshots } from "./captureScreenshots"
import { PreviewPage } from "./PreviewPage"

interface Fixtures {
  preview: PreviewPage
  /** Exempts the console messages that match `pattern`, for a test that provokes an error. */
  allowConsoleMessage: (pattern: RegExp) => void
  /** Saves the current state in both colour schemes and both sizes, and checks accessibility. */
  capture: (name: string) => Promise<void>
}

export const test = base.extend<Fixtures>({
  preview: ({ page }, provide) => provide(new PreviewPage(page)),

  capture: ({ page }, provide) => provide((name) => captureScreenshots(page, name)),

  allowConsoleMessage: [
    async ({ page }, provide) => {
      const messages: string[] = []
      const allowedPatterns: RegExp[] = []
      page.on("pageerror", (error) => messages.push(error.stack ?? error.message))
      page.on("console", (message) => {
        if (["error", "warning"].includes(message.type())) messages.push(message.text())
      })

      await provide((pattern) => allowedPatterns.push(pattern))

      const unexpectedMessages = messages.filter(
        (message) => !allowedPatterns.some((pattern) => pattern.test(message)),
      )
      expect(unexpectedMessages, "console errors and warnings").toEqual([])
    },
    { auto: true },
  ],
})

export { expect }
