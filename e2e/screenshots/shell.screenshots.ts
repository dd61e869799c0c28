import { openTab } from "../support/commonSteps"
import { expect, test } from "../support/fixtures"

test("launch failure", async ({ preview, capture, allowConsoleMessage }) => {
  allowConsoleMessage(/StorageError/)
  await preview.open()
  await preview.setPhone({ Storage: "Reads fail" })
  await preview.pressPanelButton("Restart app")

  await expect(preview.app.getByText("Couldn't open your locks")).toBeVisible()
  await capture("shell-launch-failure")
})

test("a rendering error", async ({ page, preview, capture, allowConsoleMessage }) => {
  allowConsoleMessage(/Intl.DateTimeFormat/)
  await preview.open()
  await page.evaluate(() => Object.assign(Intl, { DateTimeFormat: undefined }))
  await openTab(preview, "Activity")

  await expect(preview.app.getByText("Something went wrong")).toBeVisible()
  await capture("shell-crash")
})

test("unreadable data", async ({ preview, capture }) => {
  await preview.open()
  await preview.pressPanelButton("Corrupt groups")

  await expect(preview.app.getByText("Some saved data can't be read")).toBeVisible()
  await capture("shell-unreadable-data")

  await preview.app.getByRole("button", { name: "What can I do?" }).click()
  await expect(preview.app.getByText("Set the unreadable data aside?")).toBeVisible()
  await capture("shell-unreadable-data-sheet")
})

test("unsaved changes", async ({ preview, capture }) => {
  await preview.open()
  await preview.setPhone({ Storage: "Writes fail" })
  await preview.setLock("Side door", { Battery: 70 })

  await expect(preview.app.getByText("Recent changes aren't saved yet")).toBeVisible()
  await capture("shell-unsaved-changes")
})
