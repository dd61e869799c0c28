import { openTab } from "../support/commonSteps"
import { expect, test } from "../support/fixtures"

test("settings and licences", async ({ preview, capture }) => {
  const { app } = preview
  await preview.open()
  await openTab(preview, "Settings")
  await capture("settings-no-authentication")

  await preview.setPhone({ "Device authentication": true })
  await expect(app.getByRole("switch", { name: /^App lock/ })).toBeEnabled()
  await capture("settings")

  await app.getByRole("button", { name: "Licences" }).click()
  await capture("settings-licenses")

  await app.getByRole("button", { name: /^Phosphor Icons,/ }).click()
  await capture("settings-license-text")
})

test("a failed write and a long label", async ({ preview, capture }) => {
  const { app } = preview
  await preview.open("long-names")
  await openTab(preview, "Settings")
  await preview.setPhone({ "Device authentication": true, Storage: "Writes fail" })
  await app.getByRole("button", { name: "Increase Low battery" }).click()
  await expect(app.getByText(/^Couldn't save/)).toBeVisible()
  await capture("settings-write-failed")

  await app.getByRole("button", { name: /^Your name/ }).click()
  await capture("settings-label")
})

test("lowering the retention of a large fleet", async ({ preview, capture }) => {
  const { app } = preview
  await preview.open("large")
  await openTab(preview, "Settings")
  await app.getByRole("button", { name: /^Activity history/ }).click()
  await capture("settings-retention")

  await app.getByRole("radio", { name: "100 events" }).click()
  await expect(app.getByText(/older events\?$/)).toBeVisible({ timeout: 60_000 })
  await capture("settings-retention-confirmation")

  await app.getByRole("button", { name: "Delete events" }).click()
  await expect(app.getByRole("progressbar", { name: "Deleting older events…" })).toBeVisible()
  await expect(app.getByText("Newest 100 events per lock")).toBeAttached()
  await expect(app.getByRole("dialog")).toBeHidden({ timeout: 60_000 })
})
