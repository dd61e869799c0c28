import { FRESH_LOCKS } from "dev/fixtures/locks"

import { pressButton } from "../support/commonSteps"
import { expect, test } from "../support/fixtures"
import type { PreviewPage } from "../support/PreviewPage"

const [{ serial, userPin }] = FRESH_LOCKS
const WRONG_PIN = "9999"

async function openForm(preview: PreviewPage) {
  await preview.open()
  await pressButton(preview, "Add a lock")
  await pressButton(preview, new RegExp(`^DLC-${serial}`))
}

async function submitForm(preview: PreviewPage, pin: string, name = "Tool chest") {
  await preview.app.getByLabel("PIN", { exact: true }).fill(pin)
  await preview.app.getByLabel("Name", { exact: true }).fill(name)
  await pressButton(preview, "Add lock")
}

test("Bluetooth unavailable", async ({ preview, capture }) => {
  await preview.open("fresh")
  await pressButton(preview, "Add lock")
  await capture("add-lock-permission")

  await pressButton(preview, "Continue")
  await preview.answerSystemDialog("Don't allow")
  await capture("add-lock-denied")

  await preview.setPhone({ Permission: "Granted", Bluetooth: false })
  await expect(preview.app.getByRole("heading", { name: "Bluetooth is off" })).toBeVisible()
  await capture("add-lock-bluetooth-off")
})

test("scan results", async ({ preview, capture }) => {
  await preview.open("fresh")
  await preview.setPhone({ Permission: "Granted" })
  await pressButton(preview, "Add lock")
  await expect(preview.app.getByText("Weak signal")).toBeVisible()
  await capture("add-lock-nearby")
})

test("no lock found", async ({ preview, capture }) => {
  await preview.open("fresh")
  for (const lock of FRESH_LOCKS) {
    await preview.setLock(`DLC-${lock.serial}`, { "In range": false })
  }
  await preview.setPhone({ Permission: "Granted" })
  await pressButton(preview, "Add lock")
  await capture("add-lock-scanning")

  await expect(preview.app.getByText("No new locks found")).toBeVisible()
  await capture("add-lock-none-found")
})

test("search among many locks", async ({ preview, capture }) => {
  await preview.open()
  await pressButton(preview, "Add a lock")
  await preview.app.getByRole("searchbox", { name: "Search by number" }).fill("C")
  await capture("add-lock-search")
})

test("PIN errors", async ({ preview, capture }) => {
  await openForm(preview)
  await capture("pair-lock")

  await submitForm(preview, userPin, "")
  await capture("pair-lock-name-error")

  await submitForm(preview, WRONG_PIN)
  await expect(preview.app.getByText("PIN rejected")).toBeVisible()
  await capture("pair-lock-rejected")

  for (const pin of Array(3).fill(WRONG_PIN)) {
    await submitForm(preview, pin)
  }
  await expect(preview.app.getByText("Too many wrong PINs")).toBeVisible()
  await capture("pair-lock-throttled")
})

test("only the admin PIN is paused", async ({ preview, capture }) => {
  await openForm(preview)
  for (const pin of [WRONG_PIN, WRONG_PIN, userPin]) {
    await submitForm(preview, pin)
  }
  await pressButton(preview, "More options")
  await pressButton(preview, "Remove lock")
  await expect(preview.app.getByText("Remove Tool chest?")).toBeVisible()
  await preview.app.getByRole("button", { name: "Remove lock" }).last().click()
  await pressButton(preview, "Add a lock")
  await pressButton(preview, new RegExp(`^DLC-${serial}`))
  for (const pin of [WRONG_PIN, WRONG_PIN]) {
    await submitForm(preview, pin)
  }

  await expect(preview.app.getByText("PIN rejected as the user PIN")).toBeVisible()
  await capture("pair-lock-admin-paused")
})

test("lock out of range", async ({ preview, capture }) => {
  await openForm(preview)
  await preview.setLock(`DLC-${serial}`, { "In range": false })
  await submitForm(preview, userPin)
  await capture("pair-lock-checking")

  await expect(preview.app.getByText("Couldn't reach the lock")).toBeVisible()
  await capture("pair-lock-out-of-range")
})
