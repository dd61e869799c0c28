import { addDays } from "date-fns/addDays"

import { openLockDetail, pressButton, searchLocks } from "../support/commonSteps"
import { expect, test } from "../support/fixtures"
import type { PreviewPage } from "../support/PreviewPage"

test("delayed locking", async ({ preview, capture }) => {
  await preview.open()
  await openLockDetail(preview, "Side door")
  await expect(preview.app.getByText(/locked automatically/)).toBeVisible()
  await capture("lock-detail-locked")

  await pressButton(preview, "Unlock")
  await expect(preview.app.getByText("Locks again in 0:24")).toBeVisible()
  await capture("lock-detail-countdown")

  await preview.app.getByText("Opening time").scrollIntoViewIfNeeded()
  await capture("lock-detail-device")
})

test("out of range", async ({ preview, capture }) => {
  await preview.open()
  await openLockDetail(preview, "Parts cage")
  await capture("lock-detail-out-of-range")

  await pressButton(preview, "Unlock")
  await capture("lock-detail-connecting")

  await expect(preview.app.getByRole("alert").filter({ hasText: "Couldn't unlock" })).toBeVisible()
  await capture("lock-detail-failure")
})

test("low battery and Bluetooth off", async ({ preview, capture }) => {
  await preview.open("long-names")
  await openLockDetail(preview, "Porte latérale")
  await expect(preview.app.getByText(/^Since /)).toBeVisible()
  await capture("lock-detail-low-battery")

  await preview.setPhone({ Bluetooth: false })
  await capture("lock-detail-bluetooth-off")
})

test("menu and removal", async ({ preview, capture }) => {
  await preview.open()
  await searchLocks(preview, "Yard gate")
  await openLockDetail(preview, "Yard gate")
  await pressButton(preview, "More options")
  await capture("lock-detail-menu")

  await pressButton(preview, "Remove lock")
  await expect(preview.app.getByText("Remove Yard gate?")).toBeVisible()
  await capture("lock-detail-remove")
})

async function shareSideDoor(preview: PreviewPage) {
  await preview.open()
  await openLockDetail(preview, "Side door")
  await pressButton(preview, "Share")
  await pressButton(preview, "Create share")
  await pressButton(preview, "Share message")
  await preview.answerSystemDialog("Close")
}

test("removal with a live share", async ({ preview, capture }) => {
  await shareSideDoor(preview)
  await preview.reload()
  await openLockDetail(preview, "Side door")
  await pressButton(preview, "More options")
  await pressButton(preview, "Remove lock")
  await expect(preview.app.getByText("1 share may still work")).toBeVisible()
  await capture("lock-detail-remove-shared")
})

test("shared lock", async ({ page, preview, capture }) => {
  await shareSideDoor(preview)
  await preview.setPhone({ Phone: "Alex's phone" })
  await preview.setPhone({ Permission: "Granted" })
  await preview.pressPanelButton("Open link on this phone")
  await pressButton(preview, "Add")
  await expect(preview.app.getByRole("group", { name: "Connection: Connected" })).toBeVisible()
  await capture("lock-detail-shared")

  await page.clock.setFixedTime(addDays(Date.now(), 31))
  await expect(preview.app.getByRole("heading", { name: "Share expired" })).toBeVisible()
  await capture("lock-detail-share-expired")

  await pressButton(preview, "Enter PIN")
  await capture("restore-access")

  await pressButton(preview, "Back")
  await pressButton(preview, "Back")
  await capture("locks-share-expired")
})
