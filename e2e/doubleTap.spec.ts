import type { Locator } from "@playwright/test"

import { openLockDetail, pressButton } from "./support/commonSteps"
import { expect, test } from "./support/fixtures"

/** Longer than a sheet's animation, and shorter than `timing.doubleTapMs`. */
const TAP_INTERVAL_MS = 350

/**
 * Presses `control`, and returns the text of the button that a second tap would press, or null.
 * It runs in the page, where a slow test runner cannot lengthen the interval.
 */
async function findSecondTapTarget(control: Locator) {
  await control.click({ trial: true })
  return control.evaluate(async (element: HTMLElement, intervalMs) => {
    const { x, y, width, height } = element.getBoundingClientRect()
    element.click()
    await new Promise((resolve) => setTimeout(resolve, intervalMs))
    const target = document.elementFromPoint(x + width / 2, y + height / 2)
    return target?.closest("button")?.textContent ?? null
  }, TAP_INTERVAL_MS)
}

test.beforeEach(async ({ preview }) => {
  await preview.open()
})

test("a double tap cannot press the confirmation that it opens", async ({ preview }) => {
  await openLockDetail(preview, "Tool drawer")
  await pressButton(preview, "More options")

  const removeAction = preview.app.getByRole("button", { name: "Remove lock" })

  expect(await findSecondTapTarget(removeAction)).toBeNull()
})

test("a double tap cannot press the screen behind a closing sheet", async ({ preview }) => {
  await openLockDetail(preview, "Tool drawer")
  await pressButton(preview, "More options")
  await pressButton(preview, "Move to group")

  const choice = preview.app.getByRole("radio", { name: /^Van 2/ })

  expect(await findSecondTapTarget(choice)).toBeNull()
})

test("a double tap cannot press the footer of the next screen", async ({ preview }) => {
  await pressButton(preview, "Add a lock")

  const pasteButton = preview.app.getByRole("button", { name: "Paste a share link" })

  expect(await findSecondTapTarget(pasteButton)).toBeNull()
})
