import type { Locator } from "@playwright/test"

import { searchLocks } from "../support/commonSteps"
import { corruptSampleValues } from "../support/corruptSampleValues"
import { expect, test } from "../support/fixtures"
import type { PreviewPage } from "../support/PreviewPage"

function getButton(app: Locator, name: string) {
  return app.getByRole("button", { name, exact: true })
}

async function openSample(preview: PreviewPage) {
  await preview.open("sample")
  await expect(preview.app.getByLabel(/^Ladder rack, Locked, .*, Connected/)).toBeAttached()
  return preview.app
}

test("list, search and filters", async ({ preview, capture }) => {
  const app = await openSample(preview)
  await getButton(app, "Unlock Side door").click()
  await expect(getButton(app, "Lock Side door")).toBeEnabled()
  await app.getByLabel(/^Van 2, /).click()
  await capture("locks-list")

  await app.getByRole("checkbox", { name: "Unlocked" }).click()
  await capture("locks-filtered")

  await app.getByRole("searchbox").fill("trailer")
  await capture("locks-no-match")
})

test("empty", async ({ preview, capture }) => {
  await preview.open("fresh")
  await capture("locks-empty")
})

test("unreadable locks", async ({ page, preview, capture }) => {
  await preview.open()
  // Without connections, the app does not rewrite the lock records before the reload.
  await preview.setPhone({ Bluetooth: false })
  await corruptSampleValues(page, "/lock:")
  await preview.reload()
  await preview.setPhone({ Bluetooth: true })
  await expect(preview.app.getByText("Your locks can't be shown")).toBeVisible()
  await capture("locks-unreadable")
})

test("unusable credentials", async ({ page, preview, capture }) => {
  await preview.open()
  await corruptSampleValues(page, "credentialStorage/")
  await preview.reload()
  await expect(getButton(preview.app, "Enter PIN for Side door")).toBeAttached()
  await capture("locks-enter-pin")

  await preview.app.getByLabel(/^Side door, /).click()
  await capture("lock-detail-enter-pin")
})

test("swiped row", async ({ page, preview, capture }) => {
  const app = await openSample(preview)
  await getButton(app, "Unlock Roof box").hover()
  const { x, y } = (await getButton(app, "Unlock Roof box").boundingBox())!
  await page.mouse.down()
  await page.mouse.move(x - 160, y + 24, { steps: 10 })
  await page.mouse.up()
  await expect(getButton(app, "Move")).toBeVisible()
  await capture("locks-swiped")
  await expect(app.getByLabel(/^Roof box, Low battery, Locked/)).toBeAttached()
})

test("failure and Bluetooth off", async ({ preview, capture }) => {
  const app = await openSample(preview)
  await preview.setLock("Roof box", { Jammed: true })
  await preview.setLock("Tool drawer", { Battery: 9 })
  await getButton(app, "Unlock Roof box").click()
  await expect(app.getByText("Couldn't unlock Roof box")).toBeVisible()
  await capture("locks-command-failed")

  await getButton(app, "Dismiss").click()
  await preview.setPhone({ Bluetooth: false })
  await capture("locks-bluetooth-off")
})

test("selection", async ({ preview, capture }) => {
  const app = await openSample(preview)
  await getButton(app, "Select locks").click()
  await app.getByRole("checkbox", { name: "Select Van 1" }).click()
  await capture("locks-selection")

  await searchLocks(preview, "door")
  await capture("locks-selection-hidden")
})

test("quick action on a group", async ({ preview, capture }) => {
  const app = await openSample(preview)
  await preview.setLock("Roof box", { "In range": false })
  await expect(app.getByLabel(/^Roof box, .*, Out of range/)).toBeVisible()
  await getButton(app, "Actions for Van 1").click()
  await capture("locks-group-actions")

  await getButton(app, "Lock all").click()
  await capture("locks-quick-action-running")

  await expect(app.getByText("2 succeeded, 1 failed")).toBeVisible()
  await capture("locks-quick-action-summary")
})

test("quick action on 200 locks", async ({ preview, capture }) => {
  const { app } = preview
  await preview.open("large")
  await getButton(app, "Select locks").click()
  await getButton(app, "Select all").click()
  await getButton(app, "Unlock selected").click()
  await capture("locks-unlock-confirmation")

  await getButton(app, "Unlock 200 locks").click()
  await expect(app.getByRole("heading", { name: /^[1-9]\d* of 200 done/ })).toBeVisible()
  await getButton(app, "Stop").click()
  await expect(getButton(app, "Done")).toBeVisible()
  await capture("locks-quick-action-stopped")
})

test("long names", async ({ preview, capture }) => {
  await preview.open("long-names")
  await capture("locks-long-names")
})
