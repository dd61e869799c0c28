import type { Page } from "@playwright/test"

import { FRESH_LOCKS } from "dev/fixtures/locks"

import { expectAccessible } from "./support/accessibility"
import { fillField, pressButton } from "./support/commonSteps"
import { expect, test } from "./support/fixtures"
import { waitForRender } from "./support/waitForRender"

/** Presses a control, then checks the screen that it opens in both colour schemes. */
async function pressAndCheck(page: Page, role: "button" | "tab", name: RegExp) {
  await test.step(name.source, async () => {
    await page.getByRole("main").getByRole(role, { name }).first().click()
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme })
      await waitForRender(page)
      await expectAccessible(page)
    }
  })
}

// Without animations, no check measures the contrast of a half-faded screen.
test.use({ reducedMotion: "reduce" })

test.beforeEach(async ({ preview, allowConsoleMessage }) => {
  allowConsoleMessage(/Reduced motion setting is enabled/)
  await preview.open()
})

test("each tab is accessible", async ({ page }) => {
  for (const name of [/^Locks$/, /^Activity$/, /^Groups$/, /^Settings$/]) {
    await pressAndCheck(page, "tab", name)
  }
})

test("a lock's detail, activity, share and admin screens are accessible", async ({
  page,
  preview,
}) => {
  await pressAndCheck(page, "button", /^Side door, /)
  for (const name of [/^Activity$/, /^Share$/]) {
    await pressAndCheck(page, "button", name)
    await pressButton(preview, "Back")
  }
  await pressAndCheck(page, "button", /^Admin/)
})

test("the screens that add a lock are accessible", async ({ page }) => {
  await pressAndCheck(page, "button", /^Add a lock$/)
  await pressAndCheck(page, "button", /^DLC-4F2A91C7/)
})

test("a missing lock name moves the focus to its field", async ({ preview }) => {
  await pressButton(preview, "Add a lock")
  await pressButton(preview, /^DLC-4F2A91C7/)
  await fillField(preview, "PIN", FRESH_LOCKS[0].userPin)

  await pressButton(preview, "Add lock")

  await expect(preview.app.getByRole("textbox", { name: "Name" })).toBeFocused()
})

test("an open sheet is accessible", async ({ page }) => {
  await pressAndCheck(page, "button", /^Actions for Van 1$/)
})

test("a sheet opens and closes with reduced motion", async ({ preview: { app } }) => {
  await app.getByRole("button", { name: "Actions for Van 1" }).click()
  await expect(app.getByRole("button", { name: "Cancel" })).toBeInViewport({ ratio: 1 })

  await app.getByRole("button", { name: "Cancel" }).click()
  await expect(app.getByText("Unlock all")).toBeHidden()
})
