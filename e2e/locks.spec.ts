import type { Locator, Page } from "@playwright/test"

import { expect, test } from "./support/fixtures"

const FLING_DURATION_MS = 1_500
const COMMAND_DURATION_MS = 2_000
const SWIPE_STEP_COUNT = 10
const SWIPE_STEP_PX = 18

test.use({ hasTouch: true })

/** Playwright's touchscreen can only tap, so this sends touch events through the DevTools protocol. */
async function swipeLeft(page: Page, target: Locator) {
  await target.hover()
  const box = (await target.boundingBox())!
  const session = await page.context().newCDPSession(page)
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    await session.send("Input.dispatchTouchEvent", {
      type: step === 0 ? "touchStart" : "touchMove",
      touchPoints: [{ x: box.x + box.width / 2 - step * SWIPE_STEP_PX, y: box.y + box.height / 2 }],
    })
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
  // Chromium discards a tap that interrupts a fling.
  await page.waitForTimeout(FLING_DURATION_MS)
}

test.beforeEach(async ({ preview }) => {
  await preview.open("sample")
  await expect(preview.app.getByLabel(/^Tool drawer, Locked, .*, Connected/)).toBeVisible()
})

test("a long press on a group offers Unlock all, which unlocks its locks", async ({
  page,
  preview: { app },
}) => {
  await app.getByLabel(/^Van 1, 3 locks/).hover()
  await page.mouse.down()
  await expect(app.getByRole("dialog", { name: "Van 1" })).toBeVisible()
  await page.mouse.up()

  await app.getByRole("button", { name: "Unlock all" }).tap()
  await expect(app.getByRole("heading", { name: "3 succeeded, 0 failed" })).toBeVisible()
  await app.getByRole("button", { name: "Done" }).tap()

  await expect(app.getByLabel("Van 1, 3 locks, 3 unlocked")).toHaveAttribute(
    "aria-expanded",
    "true",
  )
})

test("a swipe reveals Move, which moves the lock", async ({ page, preview: { app } }) => {
  await swipeLeft(page, app.getByLabel(/^Tool drawer, /))

  await app.getByRole("button", { name: "Move", exact: true }).tap()
  await app.getByRole("dialog").getByText("Van 2").tap()

  await expect(app.getByLabel(/^Van 2, 3 locks/)).toBeVisible()
})

test("a swipe that starts on Unlock does not unlock", async ({ page, preview: { app } }) => {
  await swipeLeft(page, app.getByRole("button", { name: "Unlock Tool drawer" }))

  await expect(app.getByRole("button", { name: "Activity" })).toBeVisible()
  await page.waitForTimeout(COMMAND_DURATION_MS)
  await expect(app.getByLabel(/^Tool drawer, Locked/)).toBeAttached()
})

test("a mouse drag that starts on Unlock does not unlock", async ({ page, preview: { app } }) => {
  const button = app.getByRole("button", { name: "Unlock Tool drawer" })
  await button.hover()
  const { x, y, height } = (await button.boundingBox())!

  await page.mouse.down()
  await page.mouse.move(x - 120, y + height / 2, { steps: SWIPE_STEP_COUNT })
  await page.mouse.up()

  await expect(app.getByRole("button", { name: "Activity" })).toBeVisible()
  await page.waitForTimeout(COMMAND_DURATION_MS)
  await expect(app.getByLabel(/^Tool drawer, Locked/)).toBeAttached()
})
