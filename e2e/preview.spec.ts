import { FRESH_LOCKS } from "dev/fixtures/locks"

import { expectAccessible } from "./support/accessibility"
import { expect, test } from "./support/fixtures"

test("a lock's controls survive a reload", async ({ preview }) => {
  await preview.open()
  await preview.setLock("Side door", { Battery: 33, "Response delay": "3 s", "In range": false })

  await preview.reload()

  const controls = await preview.openLockControls("Side door")
  await expect(controls.getByLabel("Battery")).toHaveValue("33")
  await expect(controls.getByRole("option", { selected: true })).toHaveText("3 s")
  await expect(controls.getByLabel("In range")).not.toBeChecked()
})

test("a change survives a reload that starts in the same task", async ({ page, preview }) => {
  await preview.open()
  const controls = await preview.openLockControls("Side door")

  const loadEvent = page.waitForEvent("load")
  await controls.getByLabel("Jammed").evaluate((input: HTMLElement) => {
    input.click()
    location.reload()
  })
  await loadEvent
  await preview.waitForLaunch()

  await preview.openLockControls("Side door")
  await expect(controls.getByLabel("Jammed")).toBeChecked()
})

test("a phone's settings survive a reload", async ({ preview }) => {
  await preview.open()
  await preview.setPhone({ Bluetooth: false })

  await preview.reload()

  await expect(preview.app.getByText("Bluetooth is off")).toBeVisible()
})

test("reset restores the scenario's locks and phone", async ({ preview }) => {
  await preview.open()
  await preview.setLock("Side door", { Battery: 33 })
  await preview.setPhone({ Bluetooth: false })

  await preview.reset()

  const controls = await preview.openLockControls("Side door")
  await expect(controls.getByLabel("Battery")).toHaveValue("82")
  await expect(preview.panel.getByLabel("Bluetooth")).toBeChecked()
})

test("each phone has its own storage", async ({ preview }) => {
  await preview.open()

  await preview.setPhone({ Phone: "Alex's phone" })
  await expect(preview.app.getByText("No locks yet")).toBeVisible()

  await preview.setPhone({ Phone: "Sam's phone" })
  await expect(preview.app.getByText("Side door")).toBeVisible()
})

test("a wide window shows the panel beside an accessible app", async ({ page, preview }) => {
  await page.setViewportSize({ width: 1280, height: 900 })

  await preview.open("fresh")

  const [{ userPin, adminPin }] = FRESH_LOCKS
  await expect(preview.panel.getByText(`User PIN ${userPin} · Admin PIN ${adminPin}`)).toBeVisible()
  await expectAccessible(page)
})

test("an unknown scenario lists the valid ones", async ({ page }) => {
  await page.goto("/?scenario=missing")

  await expect(page.getByRole("alert")).toContainText("sample, fresh, large, long-names")
})

test("the second phone can paste the last share", async ({ preview }) => {
  const { app } = preview
  await preview.open()
  await app.getByRole("button", { name: /^Side door/ }).click()
  await app.getByRole("button", { name: "Share", exact: true }).click()
  await app.getByRole("button", { name: "Create share" }).click()
  await app.getByRole("button", { name: "Email" }).click()
  await preview.answerSystemDialog("Close")

  await preview.setPhone({ Phone: "Alex's phone" })
  await preview.pressPanelButton("Copy message")
  await app.getByRole("button", { name: "Paste a share link" }).click()
  await app.getByRole("button", { name: "Paste from clipboard" }).click()

  await expect(app.getByText("Side door")).toBeVisible()
})
