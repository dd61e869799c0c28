import { expect, test } from "./support/fixtures"
import { openLockShare } from "./support/sharingSteps"

/** The part of a 320×568 phone above its keyboard. */
const VIEWPORT_WITH_KEYBOARD = { width: 320, height: 330 }

test("the focused field stays visible when the keyboard opens", async ({ page, preview }) => {
  await preview.open()
  await openLockShare(preview, "Tool drawer")
  const field = preview.app.getByRole("textbox", { name: "Your name" })
  await field.focus()

  await page.setViewportSize(VIEWPORT_WITH_KEYBOARD)

  await expect(field).toBeInViewport({ ratio: 1 })
})
